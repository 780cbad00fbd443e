import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import type {RequestFailure} from '../../types/RequestFailure';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';

interface SubmitFooterProps {
  isEdit: boolean;
  isWeekly: boolean;
  isPending: boolean;
  isUploading: boolean;
  failure: RequestFailure | undefined;
  onSubmit: () => void;
}

export default function SubmitFooter({
  isEdit,
  isWeekly,
  isPending,
  isUploading,
  failure,
  onSubmit,
}: SubmitFooterProps): React.JSX.Element {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isDisabled = isOffline || isUploading;
  return (
    <>
      {isDisabled && (
        <AppText variant="secondary" isCentered>
          {t(isOffline ? 'planForm.offlineHint' : 'photo.uploadProgress')}
        </AppText>
      )}
      {!isDisabled && isEdit && isWeekly && (
        <AppText variant="secondary" isCentered>
          {t('planForm.weeklyEditHint')}
        </AppText>
      )}
      {!isDisabled && <FailureNotice failure={failure} onRetry={onSubmit} />}
      <Button
        label={t(isEdit ? 'common.save' : 'planForm.post')}
        isBusy={isPending}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}

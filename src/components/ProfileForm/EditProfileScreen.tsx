import {useSaveAndClose} from '../../hooks/useSaveAndClose';
import {useTranslation} from '../../hooks/useTranslation';
import Button from '../shared/Button';
import DiscardGuard from '../shared/DiscardGuard';
import FailureNotice from '../shared/FailureNotice';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import ProfileFields from './ProfileFields';
import {useProfileForm} from './useProfileForm';

export default function EditProfileScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {saveUpdate, isSaved, isPending, failure} = useSaveAndClose();
  const profileForm = useProfileForm(saveUpdate);
  const isUploading = profileForm.pendingUpload !== undefined;
  return (
    <Screen
      surface="card"
      isScrollable
      isPadded
      header={<StackHeader title={t('profileForm.editTitle')} />}
      footer={
        <>
          <FailureNotice failure={failure} onRetry={profileForm.submitForm} />
          <Button
            label={t('common.save')}
            isBusy={isPending || isUploading}
            onPress={profileForm.submitForm}
          />
        </>
      }>
      <ProfileFields profileForm={profileForm} />
      <DiscardGuard
        hasUnsavedChanges={(profileForm.form.formState.isDirty || isUploading) && !isSaved}
      />
    </Screen>
  );
}

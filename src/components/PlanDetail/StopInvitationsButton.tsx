import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSheet} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import Button from '../shared/Button';
import ConfirmSheet from '../shared/ConfirmSheet';

interface StopInvitationsButtonProps {
  planId: string;
}

export default function StopInvitationsButton({
  planId,
}: StopInvitationsButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const command = useSheetCommand(api.stopPlanInvitations, {
    scope: planId,
    isVisible: sheet.props.isVisible,
  });

  function closeScreen(): void {
    sheet.props.onClose();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <Button
        label={t('planDetail.stopInviting')}
        variant="secondaryText"
        size="small"
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        icon={faBellSlash}
        title={t('planDetail.stopInvitingTitle')}
        message={t('planDetail.stopInvitingMessage')}
        confirmLabel={t('planDetail.stopInviting')}
        isBusy={command.isPending}
        failure={command.failure}
        onConfirm={() => command.run({planId}, {onSuccess: closeScreen})}
      />
    </>
  );
}

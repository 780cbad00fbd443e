import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {useSheet} from '../../hooks/useSheet';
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
  const command = useCommand(api.stopPlanInvitations, {scope: planId, failureDisplay: 'inline'});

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
        error={command.failure?.message}
        onConfirm={() => command.run({planId}, {onSuccess: closeScreen})}
      />
    </>
  );
}

import {faUsersSlash} from '@fortawesome/free-solid-svg-icons/faUsersSlash';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../hooks/useTranslation';
import ReportButton from '../Moderation/ReportButton';
import EmptyState from '../shared/EmptyState';

interface GroupUnavailableProps {
  groupId: string;
}

export default function GroupUnavailable({groupId}: GroupUnavailableProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={faUsersSlash}
      tone="muted"
      title={t('groups.unavailableTitle')}
      message={t('groups.unavailableMessage')}
      action={{label: t('profile.findPlan'), onPress: () => navigation.popToTop()}}>
      <ReportButton targetType="group" targetId={groupId} />
    </EmptyState>
  );
}

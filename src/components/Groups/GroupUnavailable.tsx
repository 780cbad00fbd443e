import {faUsersSlash} from '@fortawesome/free-solid-svg-icons/faUsersSlash';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import EmptyState from '../shared/EmptyState';

export default function GroupUnavailable(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={faUsersSlash}
      tone="muted"
      title={t('groups.unavailableTitle')}
      message={t('groups.unavailableMessage')}
      action={{label: t('profile.findPlan'), onPress: () => navigation.popToTop()}}
    />
  );
}

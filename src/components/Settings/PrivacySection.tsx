import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {exportAccount} from '../../store/settings/requests';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import SectionLabel from '../shared/SectionLabel';
import Spinner from '../shared/Spinner';
import AccountSwitchRow from './AccountSwitchRow';

export default function PrivacySection(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isHiddenFromPeople, blockedIds} = useCurrentUser();
  const accountExport = useCommand(exportAccount);
  return (
    <>
      <SectionLabel label={t('settings.privacy')} />
      <ListGroup>
        <AccountSwitchRow
          icon={faEyeSlash}
          title={t('settings.hideFromPeople')}
          subtitle={t('settings.hideFromPeopleHint')}
          isOn={isHiddenFromPeople}
          createUpdate={isOn => ({isHiddenFromPeople: isOn})}
        />
        <ListRow
          icon={faBan}
          title={t('settings.blockedPeople')}
          value={blockedIds.length > 0 ? String(blockedIds.length) : undefined}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <ListRow
          icon={faUserGroup}
          title={t('settings.recentPeople')}
          subtitle={t('settings.recentPeopleHint')}
          onPress={() => navigation.navigate('RecentPeople')}
        />
        <ListRow
          icon={faDownload}
          title={t('settings.export')}
          trailing={accountExport.isPending && <Spinner />}
          hasChevron={!accountExport.isPending}
          onPress={accountExport.run}
        />
      </ListGroup>
    </>
  );
}

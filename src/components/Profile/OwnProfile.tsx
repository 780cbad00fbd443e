import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import type {Profile} from '@nowish/contract';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Query} from '../../hooks/useQuery';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {selectIsOffline} from '../../store/connectivity/selectors';
import MyGroups from '../Groups/MyGroups';
import Button from '../shared/Button';
import ButtonRow from '../shared/ButtonRow';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import MyPlans from './MyPlans';
import ProfileIdentity from './ProfileIdentity';
import ProfileStats from './ProfileStats';

interface OwnProfileProps {
  query: Query<Profile>;
}

export default function OwnProfile({query}: OwnProfileProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <Screen isScrollable isPadded header={<StackHeader />}>
      <ProfileIdentity user={user} bio={user.bio} />
      <ButtonRow>
        <Button
          label={t('common.edit')}
          icon={faPen}
          variant="outlined"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button
          label={t('settings.title')}
          icon={faGear}
          badgeCount={user.waitingReportCount}
          aria-label={
            user.waitingReportCount > 0
              ? t('moderation.waitingLabel', {
                  label: t('settings.title'),
                  count: user.waitingReportCount,
                })
              : t('settings.title')
          }
          variant="outlined"
          onPress={() => navigation.navigate('Settings')}
        />
      </ButtonRow>
      {(query.result || !isOffline) && <ProfileStats query={query} />}
      <MyGroups />
      <MyPlans />
    </Screen>
  );
}

import {useQuery} from '../../hooks/useQuery';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {api} from '../../store/requests/api';
import {selectCurrentUserId} from '../../store/session/selectors';
import OtherProfile from './OtherProfile';
import OwnProfile from './OwnProfile';

export default function ProfileScreen({route}: ScreenProps<'Profile'>): React.JSX.Element {
  const {userId} = route.params;
  const isOwnProfile = useAppSelector(selectCurrentUserId) === userId;
  const query = useQuery(api.getProfile, {userId});
  useRefetchOnFocus(query.refetch);
  return isOwnProfile ? (
    <OwnProfile query={query} />
  ) : (
    <OtherProfile userId={userId} query={query} />
  );
}

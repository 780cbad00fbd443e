import {useQuery} from '../../hooks/useQuery';
import {useAppSelector} from '../../hooks/useStore';
import {parseDeepLink} from '../../navigation/deepLinks';
import {usePlatform} from '../../platform/PlatformContext';
import {getInvitationPreview, type InvitationPreview} from '../../store/navigation/requests';

/** The plan or group of an invitation link that waits for sign-in. */
export function usePendingInvitation(): InvitationPreview | undefined {
  const {apiUrl} = usePlatform().config;
  const pendingUrl = useAppSelector(state => state.navigation.pendingUrl);
  const route = parseDeepLink(pendingUrl ?? '', apiUrl);
  return useQuery(getInvitationPreview, route?.name === 'Invitation' ? route.params : null).result;
}

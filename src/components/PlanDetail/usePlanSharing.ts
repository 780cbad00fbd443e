import {getPlanShareUrl, getPlanStartMs} from '@nowish/contract';
import {useCommand} from '../../hooks/useCommand';
import {useFormatter} from '../../hooks/useFormatter';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useTranslation} from '../../hooks/useTranslation';
import {useUser} from '../../hooks/useUsers';
import {usePlatform} from '../../platform/PlatformContext';
import {shareText} from '../../store/planDetail/requests';
import type {StoredPlan} from '../../types/StoredPlan';
import {getWebMapUrl} from '../../utils/directions';

interface PlanSharing {
  /** Names the place only if the plan is public, because the text can be forwarded. */
  formatInvitation: (url: string) => string;
  /** Shares the address of a public plan, for a viewer who has no invitation link. */
  shareLink: () => void;
  /** Shares plain text that needs neither the app nor an account. */
  shareTimeAndPlace: () => void;
}

// The recipient may read the text on another day, so it has a date instead of "Today".
const DATE_FORMAT = {weekday: 'short', day: 'numeric', month: 'short'} as const;

export function usePlanSharing(plan: StoredPlan): PlanSharing {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {apiUrl} = usePlatform().config;
  const role = usePlanRole(plan);
  const host = useUser(plan.hostId);
  const share = useCommand(shareText);

  function formatMessage(
    messageKey: 'invitation' | 'privateInvitation' | 'hostDetails' | 'attendeeDetails',
    url: string,
  ): string {
    return t(`planShare.${messageKey}`, {
      pitch: plan.pitch,
      place: plan.place.name,
      date: formatter.formatDate(getPlanStartMs(plan), DATE_FORMAT, plan),
      time: formatter.formatPlanTimeRange(plan),
      host: host?.displayName ?? t('common.deletedUser'),
      url,
    });
  }

  function formatInvitation(url: string): string {
    return formatMessage(plan.audience === 'public' ? 'invitation' : 'privateInvitation', url);
  }

  return {
    formatInvitation,
    shareLink: () => share.run(formatInvitation(getPlanShareUrl(apiUrl, plan.id))),
    shareTimeAndPlace: () =>
      share.run(
        formatMessage(
          role === 'host' ? 'hostDetails' : 'attendeeDetails',
          getWebMapUrl(plan.place),
        ),
      ),
  };
}

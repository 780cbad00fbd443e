import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useUser} from '../../hooks/useUsers';
import {reportOpened} from '../../store/report/slice';
import type {StoredPlan} from '../../types/StoredPlan';
import OfflineBanner from '../AppShell/OfflineBanner';
import IconButton from '../shared/IconButton';
import OptionsSheet from '../shared/OptionsSheet';
import ScreenHeader from '../shared/ScreenHeader';
import {usePlanSharing} from './usePlanSharing';

interface PlanDetailHeaderProps {
  plan: StoredPlan;
  onInvite: () => void;
}

export default function PlanDetailHeader({
  plan,
  onInvite,
}: PlanDetailHeaderProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const role = usePlanRole(plan);
  const isLive = useIsPlanLive(plan);
  const host = useUser(plan.hostId);
  const {shareLink} = usePlanSharing(plan);
  const optionsSheet = useSheet();

  return (
    <>
      <ScreenHeader
        onBack={() => navigation.goBack()}
        actions={
          <>
            {isLive && (role !== 'nonMember' || plan.audience === 'public') && (
              <IconButton
                icon={faArrowUpFromBracket}
                label={t('planShare.share')}
                onPress={role === 'nonMember' ? shareLink : onInvite}
              />
            )}
            {role !== 'host' && (
              <IconButton
                icon={faEllipsis}
                label={t('common.moreOptions')}
                onPress={optionsSheet.open}
              />
            )}
          </>
        }
      />
      <OfflineBanner />
      <OptionsSheet
        title={t('common.moreOptions')}
        {...optionsSheet.props}
        options={[
          {
            label: t('safetyTips.guidelines'),
            icon: faShieldHalved,
            onSelect: () => navigation.push('LegalDocument', {documentId: 'safety'}),
          },
          {
            label: t('planDetail.report'),
            icon: faFlag,
            isDestructive: true,
            onSelect: () =>
              dispatch(reportOpened({targetType: 'plan', targetId: plan.id, user: host})),
          },
        ]}
      />
    </>
  );
}

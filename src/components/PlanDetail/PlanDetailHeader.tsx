import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useSheet} from '../../hooks/useSheet';
import {useUser} from '../../hooks/useUsers';
import type {StoredPlan} from '../../types/StoredPlan';
import OfflineBanner from '../AppShell/OfflineBanner';
import ReportFormSheet from '../Moderation/ReportFormSheet';
import IconButton from '../shared/IconButton';
import OptionsSheet from '../shared/OptionsSheet';
import ScreenHeader from '../shared/ScreenHeader';
import {usePlanSharing} from './usePlanSharing';

interface PlanDetailHeaderProps {
  plan: StoredPlan;
}

export default function PlanDetailHeader({plan}: PlanDetailHeaderProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const role = usePlanRole(plan);
  const isLive = useIsPlanLive(plan);
  const host = useUser(plan.hostId);
  const {shareLink} = usePlanSharing(plan);
  const optionsSheet = useSheet();
  const reportForm = useSheet();

  return (
    <>
      <ScreenHeader
        onBack={() => navigation.goBack()}
        actions={
          <>
            {isLive && (
              <IconButton
                icon={faArrowUpFromBracket}
                label={t('planShare.share')}
                onPress={shareLink}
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
            onSelect: reportForm.open,
          },
        ]}
      />
      <ReportFormSheet {...reportForm.props} targetType="plan" targetId={plan.id} user={host} />
    </>
  );
}

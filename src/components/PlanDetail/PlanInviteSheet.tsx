import {getPhotoVariantUrl} from '@nowish/contract';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {usePlanRole} from '../../hooks/usePlanRole';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {api} from '../../store/requests/api';
import {CATEGORY_EMOJI, RADII} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import InviteSheet from '../Invitation/InviteSheet';
import RemotePhoto from '../Photos/RemotePhoto';
import IconTile from '../shared/IconTile';
import {usePlanSharing} from './usePlanSharing';

interface PlanInviteSheetProps extends SheetVisibility {
  plan: StoredPlan;
}

const THUMBNAIL_SIZE = 44;

export default function PlanInviteSheet({
  plan,
  ...sheetProps
}: PlanInviteSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const role = usePlanRole(plan);
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const {formatInvitation} = usePlanSharing(plan);
  return (
    <InviteSheet
      {...sheetProps}
      leading={
        plan.coverUrl ? (
          <RemotePhoto uri={getPhotoVariantUrl(plan.coverUrl, 'small')} style={styles.cover} />
        ) : (
          <IconTile icon={CATEGORY_EMOJI[plan.category]} size={THUMBNAIL_SIZE} />
        )
      }
      title={plan.pitch}
      subtitle={`${formatter.formatPlanStart(plan, nowMs)} · ${t('attendance.goingCount', {count: plan.goingCount})}`}
      hint={plan.audience === 'approval' ? t('invite.askHint') : undefined}
      args={{planId: plan.id}}
      linkRequest={api.createPlanLink}
      resetRequest={role === 'host' ? api.resetPlanLink : undefined}
      formatMessage={formatInvitation}
    />
  );
}

const styles = StyleSheet.create({
  cover: {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.field},
});

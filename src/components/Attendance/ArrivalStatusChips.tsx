import {ARRIVAL_STATUSES, type ArrivalStatus} from '@nowish/contract';
import {useState} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useArrivalStatuses} from '../../hooks/useArrivalStatuses';
import {useCommand} from '../../hooks/useCommand';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import Chip from '../shared/Chip';
import {ARRIVAL_APPEARANCE} from './arrivalAppearance';

interface ArrivalStatusChipsProps {
  plan: StoredPlan;
  style?: StyleProp<ViewStyle>;
}

/** Empty unless the viewer is going and the arrival window is open. Pressing the selected chip clears it. */
export default function ArrivalStatusChips({
  plan,
  style,
}: ArrivalStatusChipsProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const currentUser = useCurrentUser();
  const isOffline = useAppSelector(selectIsOffline);
  const arrivalStatuses = useArrivalStatuses(plan);
  const update = useCommand(api.setArrivalStatus, {scope: plan.id});
  const [requestedStatus, setRequestedStatus] = useState<ArrivalStatus | null>(null);

  if (!arrivalStatuses) return null;
  const selectedStatus = update.isPending ? requestedStatus : arrivalStatuses[currentUser.id];

  function toggleStatus(status: ArrivalStatus): void {
    if (update.isPending) return;
    const arrivalStatus = status === selectedStatus ? null : status;
    setRequestedStatus(arrivalStatus);
    update.run({planId: plan.id, arrivalStatus});
  }

  return (
    <View role="radiogroup" aria-label={t('arrival.title')} style={[styles.row, style]}>
      {ARRIVAL_STATUSES.map(status => (
        <Chip
          key={status}
          label={t(ARRIVAL_APPEARANCE[status].labelKey)}
          icon={isNarrow ? undefined : ARRIVAL_APPEARANCE[status].icon}
          isStretched
          isSelected={status === selectedStatus}
          isDisabled={isOffline}
          onPress={() => toggleStatus(status)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs},
});

import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {useUser} from '../../hooks/useUsers';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import Touchable from '../shared/Touchable';
import CountdownPill from './CountdownPill';

interface HostRowProps {
  plan: StoredPlan;
  isMuted: boolean;
}

/** With less width for the name, the countdown wraps to its own line. */
const MIN_NAME_WIDTH = 64;

/** The avatar and the name open the host's profile. Presses elsewhere reach the card beneath. */
export default function HostRow({plan, isMuted}: HostRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const host = useUser(plan.hostId);
  const {fontScale} = useWindowDimensions();
  const name = host?.displayName ?? t('common.deletedUser');
  const openProfile = (): void => void (host && navigation.navigate('Profile', {userId: host.id}));

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('planCard.hostProfile', {name})}
        disabled={!host}
        onPress={openProfile}>
        <Avatar user={host} isMuted={isMuted} />
      </Touchable>
      <View style={styles.lines}>
        <View style={styles.nameLine}>
          <View style={[styles.nameSlot, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
            <AppText
              aria-hidden
              variant="row"
              color={isMuted ? 'secondary' : 'text'}
              numberOfLines={1}
              onPress={openProfile}
              style={styles.name}>
              {name}
            </AppText>
          </View>
          <View style={styles.passive}>
            <CountdownPill plan={plan} isMuted={isMuted} />
          </View>
        </View>
        <View style={styles.passive}>
          <AppText variant="secondary">{formatter.formatPlanSchedule(plan, nowMs)}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6, pointerEvents: 'box-none'},
  lines: {flex: 1, pointerEvents: 'box-none'},
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  nameSlot: {flexGrow: 1, flexDirection: 'row', pointerEvents: 'box-none'},
  name: {flexShrink: 1},
  passive: {maxWidth: '100%', pointerEvents: 'none'},
});

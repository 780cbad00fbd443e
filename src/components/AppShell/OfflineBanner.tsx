import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline, selectLastResponseAtMs} from '../../store/connectivity/selectors';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {SPACING, useTheme} from '../../theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';

/** Renders nothing while the server is reachable. A screen places it below its header. */
export default function OfflineBanner(): React.JSX.Element | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const formatter = useFormatter();
  const isOffline = useAppSelector(selectIsOffline);
  const lastResponseAtMs = useAppSelector(selectLastResponseAtMs);
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  useAnnouncement(isOffline ? t('offline.title') : undefined);

  if (!isOffline) return null;
  return (
    <View role="status" style={[styles.banner, {backgroundColor: colors.inverse}]}>
      <Icon icon={faTriangleExclamation} size={13} color="onInverse" />
      <AppText variant="chip" color="onInverse" style={styles.title}>
        {t('offline.title')}
      </AppText>
      {lastResponseAtMs !== null && (
        <AppText variant="secondary" color="onInverse">
          {t('offline.lastUpdated', {time: formatter.formatTimestamp(lastResponseAtMs, nowMs)})}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  title: {flexGrow: 1},
});

import {faHand} from '@fortawesome/free-solid-svg-icons/faHand';
import {memo, use} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectAvailability, selectAvailabilityCounts} from '../../store/availability/selectors';
import {RADII, SIZES, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import {OpenAvailabilitySheetContext} from './OpenAvailabilitySheetContext';

interface AvailabilityButtonProps {
  /** Shortens the count's label. */
  isCompact: boolean;
}

/** Empty while the user is free, when `AvailabilityRow` shows instead. */
export default memo(function AvailabilityButton({
  isCompact,
}: AvailabilityButtonProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const openSheet = use(OpenAvailabilitySheetContext);
  const isNarrowWindow = useIsNarrowWindow();
  const isFree = useAppSelector(selectAvailability) !== null;
  const count = useAppSelector(selectAvailabilityCounts)?.totalCount ?? 0;
  const title = t('availability.title');
  const countLabel = t('availability.nearbyCount', {count});

  if (isFree) return null;
  return (
    <Touchable
      aria-label={count > 0 ? `${title}, ${countLabel}` : title}
      onPress={() => openSheet()}
      style={styles.target}>
      <View style={styles.outerPill}>
        {count > 0 && (
          <AppText variant="chip" color="secondary" style={styles.count}>
            {isCompact || isNarrowWindow ? t('availability.freeCount', {count}) : countLabel}
          </AppText>
        )}
        <View style={styles.innerPill}>
          <Icon icon={faHand} size={13} color="accentText" />
          <AppText variant="chip" color="accentText">
            {title}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    target: {marginLeft: 'auto'},
    outerPill: {
      minHeight: SIZES.smallControl,
      flexDirection: 'row',
      padding: 3,
      borderRadius: RADII.button,
      borderWidth: SIZES.hairline,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    count: {alignSelf: 'center', paddingLeft: 10, paddingRight: 8},
    innerPill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 10,
      borderRadius: RADII.button,
      backgroundColor: colors.accentTint,
    },
  });

import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {FeedHeading} from '../../store/explore/feedSelectors';
import {selectSearchTimeZone} from '../../store/explore/selectors';
import {SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';

export default memo(function DayHeading({
  dayOffset,
  startAt,
  planCount,
}: FeedHeading): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const formatter = useFormatter();
  const timeZone = useAppSelector(selectSearchTimeZone);
  const isNow = dayOffset === null;

  function getLabel(): string {
    if (isNow) return t('filters.time.now');
    if (dayOffset === 0) return t('explore.laterToday');
    if (dayOffset === 1) return t('format.tomorrow');
    return formatter.formatDate(Date.parse(startAt), {weekday: 'long'}, timeZone);
  }

  return (
    <View style={styles.row}>
      {isNow && <View style={styles.dot} />}
      <AppText
        role="heading"
        variant="sectionLabel"
        color={isNow ? 'accentText' : 'secondary'}
        style={styles.label}>
        {getLabel()}
      </AppText>
      <AppText variant="caption">{t('explore.planCount', {count: planCount})}</AppText>
    </View>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.gutter,
      paddingBottom: SPACING.xs,
    },
    dot: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent},
    label: {flex: 1},
  });

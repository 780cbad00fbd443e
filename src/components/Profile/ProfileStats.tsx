import {faSeedling} from '@fortawesome/free-solid-svg-icons/faSeedling';
import type {Profile} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import type {Query} from '../../hooks/useQuery';
import {useTranslation} from '../../hooks/useTranslation';
import {RADII, SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Card from '../shared/Card';
import FailureNotice from '../shared/FailureNotice';
import IconTile from '../shared/IconTile';
import ListRow from '../shared/ListRow';
import Placeholder from '../shared/Placeholder';
import PlaceholderGroup from '../shared/PlaceholderGroup';

interface ProfileStatsProps {
  query: Query<Profile>;
}

export default function ProfileStats({
  query: {result: profile, failure, refetch},
}: ProfileStatsProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const formatter = useFormatter();
  if (!profile && failure) return <FailureNotice failure={failure} onRetry={refetch} />;
  if (!profile) {
    return (
      <PlaceholderGroup>
        <Placeholder height={64} radius={RADII.card} />
      </PlaceholderGroup>
    );
  }
  const month = formatter.formatDate(
    Date.parse(`${profile.joinedMonth}-01T00:00:00Z`),
    {month: 'short', year: 'numeric'},
    'UTC',
  );
  if (profile.hostedCount === 0 && profile.attendedCount === 0) {
    return (
      <Card isPadded={false}>
        <ListRow
          leading={<IconTile icon={faSeedling} size={44} />}
          title={t('profile.newHere')}
          subtitle={t('profile.joinedMonth', {month})}
        />
      </Card>
    );
  }
  const stats = [
    {label: t('profile.hosted'), value: profile.hostedCount},
    {label: t('profile.joined'), value: profile.attendedCount},
    {label: t('profile.memberSince'), value: month},
  ];
  return (
    <Card isPadded={false} style={styles.card}>
      {stats.map(({label, value}, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.dividedStat]}>
          <AppText variant="sheetTitle" isCentered maxFontSizeMultiplier={1.5}>
            {value}
          </AppText>
          <AppText variant="caption" isCentered maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {flexDirection: 'row', paddingVertical: SPACING.md},
    stat: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: '28%',
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
    },
    dividedStat: {borderLeftWidth: SIZES.hairline, borderLeftColor: colors.border},
  });

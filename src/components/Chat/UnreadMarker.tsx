import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';

interface UnreadMarkerProps {
  count: number;
}

export default function UnreadMarker({count}: UnreadMarkerProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.marker}>
      <View style={styles.rule} />
      <AppText role="heading" variant="caption" color="accentText" isCentered style={styles.label}>
        {t('chat.newMessages', {count})}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    marker: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingTop: SPACING.md,
      paddingHorizontal: SPACING.md,
    },
    rule: {flex: 1, height: SIZES.hairline, backgroundColor: colors.accentText},
    label: {flexShrink: 1, fontWeight: '700'},
  });

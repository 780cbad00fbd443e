import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADII, SIZES, useThemedStyles, type Theme} from '../../theme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export default function Card({isPadded = true, style, ...viewProps}: CardProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: RADII.card,
      borderWidth: SIZES.hairline,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    padded: {padding: 14},
  });

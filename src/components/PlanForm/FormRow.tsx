import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';

interface FormRowProps {
  label: string;
  /** A secondary row continues the row above it. */
  isSecondary?: boolean;
  children: React.ReactNode;
}

/** Sets the label beside its control, or above it in a narrow window. */
export default function FormRow({
  label,
  isSecondary = false,
  children,
}: FormRowProps): React.JSX.Element {
  const isInline = !useIsNarrowWindow();
  return (
    <View style={isInline && styles.row}>
      {(isInline || !isSecondary) && (
        <AppText variant={isSecondary ? 'caption' : 'sectionLabel'} style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={isInline && styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  label: {minWidth: 52},
  control: {flex: 1},
});

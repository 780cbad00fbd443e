import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import FieldError from '../shared/FieldError';

interface FormSectionProps {
  error: string | undefined;
  children: React.ReactNode;
}

export default function FormSection({error, children}: FormSectionProps): React.JSX.Element {
  return (
    <View style={styles.section}>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm},
});

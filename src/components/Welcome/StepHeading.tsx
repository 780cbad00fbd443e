import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';

interface StepHeadingProps {
  title: string;
  children: React.ReactNode;
}

/** The title and introduction of a sign-up step. */
export default function StepHeading({title, children}: StepHeadingProps): React.JSX.Element {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
      <AppText color="secondary">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({heading: {gap: 6, paddingBottom: SPACING.sm}});

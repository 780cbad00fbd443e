import {StyleSheet, View} from 'react-native';
import {SPACING, type Tone} from '../../theme';
import AppText from './AppText';
import Button from './Button';
import type {IconDefinition} from './Icon';
import IconTile from './IconTile';

interface EmptyStateProps {
  icon: IconDefinition | string;
  tone?: Tone;
  title: string;
  message?: string;
  action?: {label: string; onPress: () => void; icon?: IconDefinition; isDisabled?: boolean};
  children?: React.ReactNode;
}

export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): React.JSX.Element {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    padding: SPACING.lg,
  },
  text: {alignSelf: 'stretch', gap: SPACING.xs},
  action: {minWidth: 168, maxWidth: '100%', marginTop: SPACING.xs},
});

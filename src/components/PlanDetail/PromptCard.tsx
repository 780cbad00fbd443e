import {StyleSheet, View} from 'react-native';
import {getTint, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Card from '../shared/Card';
import type {IconDefinition} from '../shared/Icon';
import IconTile from '../shared/IconTile';

interface PromptCardProps {
  icon: IconDefinition;
  title: string;
  message: string;
  children: React.ReactNode;
}

export default function PromptCard({
  icon,
  title,
  message,
  children,
}: PromptCardProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} size={36} />
        <View style={styles.text}>
          <AppText role="heading" variant="row">
            {title}
          </AppText>
          <AppText variant="secondary">{message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {gap: SPACING.sm, paddingBottom: 10, borderColor: getTint(colors.accent, 0.5)},
    header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
    text: {flex: 1},
  });

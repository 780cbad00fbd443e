import {StyleSheet, View} from 'react-native';
import {SPACING, type Tone} from '../../theme';
import AppText from './AppText';
import type {IconDefinition} from './Icon';
import IconTile from './IconTile';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconDefinition;
  tone?: Tone;
}

export default function SheetHeader({
  title,
  subtitle,
  icon,
  tone,
}: SheetHeaderProps): React.JSX.Element {
  return (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <View style={styles.titles}>
        <AppText role="heading" variant="sheetTitle">
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  titles: {flex: 1},
});

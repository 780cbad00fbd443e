import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SIZES, SPACING, type TextVariant} from '../../theme';
import AppText from '../shared/AppText';
import type {IconDefinition} from '../shared/Icon';
import IconTile from '../shared/IconTile';

interface DetailRowProps {
  icon: IconDefinition;
  title: string;
  titleVariant?: TextVariant;
  /** The parts of the subtitle. Absent ones are omitted. */
  details?: (string | false | null)[];
  action?: React.ReactNode;
}

const MIN_SUMMARY_WIDTH = 136;

/** Moves its action to a second line when it would leave the text too narrow. */
export default function DetailRow({
  icon,
  title,
  titleVariant = 'row',
  details = [],
  action,
}: DetailRowProps): React.JSX.Element {
  const {fontScale} = useWindowDimensions();
  const subtitle = details.filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      <View style={[styles.summary, {flexBasis: MIN_SUMMARY_WIDTH * fontScale}]}>
        <IconTile icon={icon} />
        <View style={styles.text}>
          <AppText variant={titleVariant} selectable>
            {title}
          </AppText>
          {subtitle !== '' && <AppText variant="secondary">{subtitle}</AppText>}
        </View>
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  summary: {
    // Takes all spare width while the action is on the same line.
    flexGrow: 1000,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: {flex: 1},
  action: {flexGrow: 1, maxWidth: '100%'},
});

import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {SIZES, SPACING, useThemedStyles, type Theme, type Tone} from '../../theme';
import AppText from './AppText';
import type {IconDefinition} from './Icon';
import IconButton from './IconButton';
import IconTile from './IconTile';
import WordFitText from './WordFitText';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconDefinition;
  tone?: Tone;
  /** Requests closing: Close, the backdrop, Android's back button or the accessibility escape gesture. */
  onClose: () => void;
}

const ICON_SIZE = 36;
const TITLE_INSET = SPACING.gutter + SIZES.touchTarget + SPACING.xs;

export default function SheetHeader({
  title,
  subtitle,
  icon,
  tone,
  onClose,
}: SheetHeaderProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} tone={tone} size={ICON_SIZE} />}
      <View style={styles.titles}>
        <WordFitText
          role="heading"
          variant="sheetTitle"
          text={title}
          inset={TITLE_INSET + (icon ? ICON_SIZE + SPACING.md : 0)}
          maxFontSizeMultiplier={1.5}
        />
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      <IconButton icon={faXmark} color="secondary" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingLeft: SPACING.gutter,
      paddingRight: SPACING.xs,
      paddingBottom: SPACING.xs,
      borderBottomWidth: SIZES.hairline,
      borderBottomColor: colors.border,
    },
    titles: {flex: 1, marginRight: -SPACING.md, paddingVertical: SPACING.sm},
  });

import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {MaxFontScaleContext, PINNED_MAX_FONT_SCALE, SIZES, SPACING} from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** `large` is a leading screen title; `compact` is a centred one. */
  variant?: 'large' | 'compact';
  onBack?: () => void;
  onClose?: () => void;
  actions?: React.ReactNode;
  /** Custom content between the leading button and `actions`. */
  children?: React.ReactNode;
}

export default function ScreenHeader({
  title,
  variant = 'large',
  onBack,
  onClose,
  actions,
  children,
}: ScreenHeaderProps): React.JSX.Element {
  const {t} = useTranslation();
  const isCompact = variant === 'compact';
  const sideStyle = [styles.side, isCompact && styles.compactSide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        {onBack && <IconButton icon={faArrowLeft} label={t('common.back')} onPress={onBack} />}
        {onClose && <IconButton icon={faXmark} label={t('common.close')} onPress={onClose} />}
      </View>
      <View style={styles.center}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={isCompact ? 'sheetTitle' : 'screenTitle'}
            maxFontSizeMultiplier={isCompact ? 1.5 : undefined}
            isCentered={isCompact}>
            {title}
          </AppText>
        )}
        <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
      </View>
      <View style={sideStyle}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  side: {minWidth: SPACING.sm, flexDirection: 'row', alignItems: 'center'},
  compactSide: {minWidth: SIZES.touchTarget},
  center: {flex: 1},
});

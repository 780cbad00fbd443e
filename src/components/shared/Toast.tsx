import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useTranslation} from '../../hooks/useTranslation';
import {RADII, SHADOWS, SPACING, useTheme} from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';

interface ToastProps {
  message: string;
  action?: {label: string; onPress: () => void};
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An action that would leave the message narrower moves below it. */
const MIN_MESSAGE_WIDTH = 130;

/** The parent positions the toast and owns its timeout. */
export default function Toast({message, action, onDismiss, style}: ToastProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.toast, {backgroundColor: colors.inverse}, style]}>
      <View style={styles.content}>
        <AppText
          color="onInverse"
          style={[styles.message, {flexBasis: MIN_MESSAGE_WIDTH * fontScale}]}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="button" color="accent" isCentered>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      <IconButton
        icon={faXmark}
        color="onInverse"
        label={t('common.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingLeft: SPACING.gutter,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.overlay,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
  message: {flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm},
  action: {maxWidth: '100%', paddingHorizontal: SPACING.xs},
});

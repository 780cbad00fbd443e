import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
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

/** The parent positions the toast and owns its timeout. */
export default function Toast({message, action, onDismiss, style}: ToastProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.toast, {backgroundColor: colors.inverse}, style]}>
      <AppText color="onInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="button" color="accent" isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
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
  message: {flex: 1, paddingVertical: SPACING.sm},
  action: {maxWidth: '40%', paddingHorizontal: SPACING.xs},
});

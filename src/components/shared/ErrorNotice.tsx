import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {getToneBackground, RADII, SIZES, SPACING, useTheme} from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

interface ErrorNoticeProps {
  message: string;
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function ErrorNotice({
  message,
  onRetry,
  style,
}: ErrorNoticeProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  useAnnouncement(message);
  return (
    <View
      role="alert"
      style={[styles.notice, {backgroundColor: getToneBackground(colors, 'danger')}, style]}>
      <Icon icon={faCircleExclamation} color="error" />
      <AppText variant="secondary" color="text" style={styles.message}>
        {message}
      </AppText>
      {onRetry && (
        <Button label={t('common.retry')} variant="outlined" size="small" onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
  message: {flex: 1, paddingVertical: 6},
});

import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useTranslation} from '../../hooks/useTranslation';
import {getToneBackground, RADII, SIZES, SPACING, useTheme} from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

interface ErrorNoticeProps {
  message: string;
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** With less room for the message, at the default text size, Retry moves below it. */
const MIN_MESSAGE_WIDTH = 110;

export default function ErrorNotice({
  message,
  onRetry,
  style,
}: ErrorNoticeProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  useAnnouncement(message);
  return (
    <View
      role="alert"
      style={[styles.notice, {backgroundColor: getToneBackground(colors, 'danger')}, style]}>
      <Icon icon={faCircleExclamation} color="error" />
      <View style={styles.content}>
        <AppText
          variant="secondary"
          color="text"
          style={[styles.message, {flexBasis: MIN_MESSAGE_WIDTH * fontScale}]}>
          {message}
        </AppText>
        {onRetry && (
          <Button label={t('common.retry')} variant="outlined" size="small" onPress={onRetry} />
        )}
      </View>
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
  content: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10},
  message: {flexGrow: 1, flexShrink: 1, paddingVertical: 6},
});

import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectUnreadCount} from '../../store/chat/selectors';
import {MaxFontScaleContext, PINNED_MAX_FONT_SCALE, SPACING} from '../../theme';
import Button from '../shared/Button';
import IconButton from '../shared/IconButton';

interface ScrollToEndButtonProps {
  planId: string;
  onPress: () => void;
}

export default function ScrollToEndButton({
  planId,
  onPress,
}: ScrollToEndButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const count = useAppSelector(state => selectUnreadCount(state, planId));
  return (
    <View style={styles.button}>
      {count > 0 ? (
        <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
          <Button
            size="small"
            icon={faArrowDown}
            label={t('chat.newMessages', {count})}
            onPress={onPress}
          />
        </MaxFontScaleContext>
      ) : (
        <IconButton
          variant="overlay"
          icon={faArrowDown}
          label={t('chat.scrollToLatest')}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', right: SPACING.md, bottom: SPACING.md},
});

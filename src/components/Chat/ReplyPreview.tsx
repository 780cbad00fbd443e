import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {SPACING} from '../../theme';
import IconButton from '../shared/IconButton';
import QuoteBlock from './QuoteBlock';

interface ReplyPreviewProps {
  planId: string;
  messageId: string;
  onRemove: () => void;
}

export default function ReplyPreview({
  planId,
  messageId,
  onRemove,
}: ReplyPreviewProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <QuoteBlock planId={planId} source={messageId} style={styles.quote} />
      <IconButton
        icon={faXmark}
        color="secondary"
        label={t('chat.cancelReply')}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6, marginHorizontal: -SPACING.xs},
  quote: {flexBasis: 0},
});

import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {use} from 'react';
import {StyleSheet} from 'react-native';
import {useSheet, type SheetVisibility} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {findMessage, selectShownHistory} from '../../store/chat/selectors';
import {messageChangeRequested} from '../../store/chat/slice';
import {SPACING} from '../../theme';
import ConfirmSheet from '../shared/ConfirmSheet';
import OptionsSheet from '../shared/OptionsSheet';
import {isQueuedMessage, type ChatEntry} from './chatRows';
import {MessageActionsContext} from './messageActions';
import QuoteBlock from './QuoteBlock';
import ReactionPicker from './ReactionPicker';
import {useMessageOptions} from './useMessageOptions';

interface MessageOptionsSheetProps extends SheetVisibility {
  entry: ChatEntry;
}

export default function MessageOptionsSheet({
  entry: pressedEntry,
  ...sheetProps
}: MessageOptionsSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isWritable} = use(MessageActionsContext);
  const {planId} = pressedEntry;
  // While the sheet is open, a queued message can be sent and a sent one can be deleted.
  const sentMessage = useAppSelector(state => {
    const history = selectShownHistory(state, planId);
    return isQueuedMessage(pressedEntry)
      ? history.messages.find(({clientId}) => clientId === pressedEntry.clientId)
      : findMessage(history, pressedEntry.id);
  });
  const entry = sentMessage ?? pressedEntry;
  const confirmation = useSheet();
  const options = useMessageOptions(entry, confirmation.open);

  if (isQueuedMessage(entry)) {
    return (
      <OptionsSheet
        {...sheetProps}
        title={t(entry.rejectionReason ? 'chat.notSent' : 'chat.messageOptions')}
        subtitle={entry.rejectionReason ?? undefined}
        options={options}
      />
    );
  }
  return (
    <>
      <OptionsSheet {...sheetProps} title={t('chat.messageOptions')} options={options}>
        <QuoteBlock planId={planId} source={entry.id} style={styles.preview} />
        {isWritable && entry.messageType === 'user' && (
          <ReactionPicker message={entry} onPicked={sheetProps.onClose} />
        )}
      </OptionsSheet>
      <ConfirmSheet
        {...confirmation.props}
        isDestructive
        icon={faTrash}
        title={t('chat.deleteTitle')}
        message={t('chat.deleteMessage')}
        confirmLabel={t('chat.deleteConfirm')}
        onConfirm={() => {
          dispatch(messageChangeRequested({planId, messageId: entry.id, change: 'deleted'}));
          confirmation.props.onClose();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({preview: {marginTop: 14, marginHorizontal: SPACING.gutter}});

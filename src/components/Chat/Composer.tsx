import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {getFieldErrors, getTextLength, LIMITS, messageTextSchema} from '@nowish/contract';
import {useEffect, useRef} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {useCommand} from '../../hooks/useCommand';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectNowMs} from '../../store/device/selectors';
import {storePhoto} from '../../store/sendQueue/requests';
import {selectMessageDraft} from '../../store/sendQueue/selectors';
import {messageDraftChanged, messageDraftSubmitted} from '../../store/sendQueue/slice';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import type {MessageDraft} from '../../types/QueuedMessage';
import PhotoSourceSheet from '../Photos/PhotoSourceSheet';
import AppText from '../shared/AppText';
import AppTextInput from '../shared/AppTextInput';
import FieldError from '../shared/FieldError';
import IconButton from '../shared/IconButton';
import AttachedPhoto from './AttachedPhoto';
import ReplyPreview from './ReplyPreview';

interface ComposerProps {
  planId: string;
}

const COUNTER_MIN_LENGTH = 0.9 * LIMITS.messageText.max;

export default function Composer({planId}: ComposerProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const store = useAppStore();
  const {text, photo, replyToMessageId} = useAppSelector(state =>
    selectMessageDraft(state, planId),
  );
  const photoSheet = useSheet();
  const photoStorage = useCommand(storePhoto);
  const textLength = getTextLength(text, {isMultiline: true});
  const {data: validText, error} = messageTextSchema.safeParse(text);
  const [errorMessage] = Object.values(getFieldErrors(error?.issues ?? [], t));

  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (replyToMessageId) input.current?.focus();
  }, [replyToMessageId]);

  function updateDraft(changes: Partial<MessageDraft>): void {
    store.dispatch(messageDraftChanged({planId, ...changes}));
  }

  return (
    <>
      {replyToMessageId && (
        <ReplyPreview
          planId={planId}
          messageId={replyToMessageId}
          onRemove={() => updateDraft({replyToMessageId: null})}
        />
      )}
      {photo && <AttachedPhoto photo={photo} onRemove={() => updateDraft({photo: null})} />}
      {errorMessage && <FieldError message={errorMessage} />}
      {textLength >= COUNTER_MIN_LENGTH && (
        <AppText variant="caption" color={error ? 'error' : 'secondary'} style={styles.counter}>
          {`${textLength}/${LIMITS.messageText.max}`}
        </AppText>
      )}
      <View style={styles.row}>
        <IconButton
          icon={faCamera}
          variant="tonal"
          label={t('photo.sourceTitle')}
          onPress={photoSheet.open}
        />
        <View style={styles.field}>
          <AppTextInput
            ref={input}
            multiline
            aria-label={t('chat.composerLabel')}
            placeholder={t('chat.composerLabel')}
            value={text}
            onChangeText={changedText => updateDraft({text: changedText})}
          />
        </View>
        <IconButton
          icon={faPaperPlane}
          variant="filled"
          label={t('chat.send')}
          // A second tap finds an empty draft.
          isRepeatable
          isDisabled={error !== undefined || (!validText && !photo)}
          onPress={() =>
            store.dispatch(messageDraftSubmitted(planId, selectNowMs(store.getState())))
          }
        />
      </View>
      <PhotoSourceSheet
        {...photoSheet.props}
        onSelect={localPhoto =>
          photoStorage.run(localPhoto, {
            onSuccess: storedPhoto => updateDraft({photo: storedPhoto}),
          })
        }
      />
    </>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: 6, marginHorizontal: -SPACING.xs},
    field: {
      flex: 1,
      flexDirection: 'row',
      paddingHorizontal: SPACING.gutter,
      borderRadius: SIZES.touchTarget / 2,
      borderWidth: SIZES.hairline,
      borderColor: colors.border,
      backgroundColor: colors.input,
    },
    counter: {alignSelf: 'flex-end'},
  });

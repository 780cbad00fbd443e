import type {ReactionEmoji} from '@nowish/contract';
import {useAppDispatch} from '../../hooks/useStore';
import {usePlatform} from '../../platform/PlatformContext';
import {getOwnEmoji} from '../../store/chat/messageChanges';
import {messageChangeRequested} from '../../store/chat/slice';
import type {StoredMessage} from '../../types/StoredMessage';

/** Choosing the current reaction again removes it. */
export function useReactionToggle(message: StoredMessage): (emoji: ReactionEmoji) => void {
  const dispatch = useAppDispatch();
  const {hapticsGateway} = usePlatform();
  return emoji => {
    hapticsGateway.play('selection');
    const change = emoji === getOwnEmoji(message) ? null : emoji;
    dispatch(messageChangeRequested({planId: message.planId, messageId: message.id, change}));
  };
}

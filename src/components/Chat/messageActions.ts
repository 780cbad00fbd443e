import {createContext, use} from 'react';
import type {PressableProps} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import type {ChatEntry} from './chatRows';

export interface MessageActions {
  isWritable: boolean;
  openOptions: (entry: ChatEntry) => void;
  revealMessage?: (sequenceNumber: number) => void;
}

const LONG_PRESS_DELAY_MS = 350;

export const MessageActionsContext = createContext<MessageActions>({
  isWritable: false,
  openOptions() {},
});

/** Opens a message's options by a long press, or by a screen reader's action. */
export function useOptionProps(entry: ChatEntry): Omit<PressableProps, 'style'> {
  const {t} = useTranslation();
  const {openOptions} = use(MessageActionsContext);
  return {
    accessibilityActions: [{name: 'longpress', label: t('chat.messageOptions')}],
    onAccessibilityAction: () => openOptions(entry),
    onLongPress: () => openOptions(entry),
    delayLongPress: LONG_PRESS_DELAY_MS,
  };
}

import {useMemo} from 'react';
import {useSheet} from '../../hooks/useSheet';
import {usePlatform} from '../../platform/PlatformContext';
import type {ChatEntry} from './chatRows';
import {MessageActionsContext, type MessageActions} from './messageActions';
import MessageOptionsSheet from './MessageOptionsSheet';

interface MessageActionsProviderProps extends Pick<MessageActions, 'isWritable' | 'revealMessage'> {
  children: React.ReactNode;
}

/** Gives the messages in `children` their actions, and one options sheet. */
export default function MessageActionsProvider({
  isWritable,
  revealMessage,
  children,
}: MessageActionsProviderProps): React.JSX.Element {
  const {hapticsGateway} = usePlatform();
  const {open: openSheet, target, props: sheetProps} = useSheet<ChatEntry>();
  const actions = useMemo<MessageActions>(
    () => ({
      isWritable,
      revealMessage,
      openOptions(entry) {
        hapticsGateway.play('selection');
        openSheet(entry);
      },
    }),
    [hapticsGateway, isWritable, openSheet, revealMessage],
  );
  return (
    <MessageActionsContext value={actions}>
      {children}
      {target && <MessageOptionsSheet {...sheetProps} entry={target} />}
    </MessageActionsContext>
  );
}

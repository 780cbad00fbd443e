import {faArrowRotateRight} from '@fortawesome/free-solid-svg-icons/faArrowRotateRight';
import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faReply} from '@fortawesome/free-solid-svg-icons/faReply';
import {faThumbtack} from '@fortawesome/free-solid-svg-icons/faThumbtack';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {splitLinks} from '@nowish/contract';
import {use} from 'react';
import {useCommand} from '../../hooks/useCommand';
import {usePlan} from '../../hooks/usePlan';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useUser} from '../../hooks/useUsers';
import {usePlatform} from '../../platform/PlatformContext';
import {openExternalUrl} from '../../store/navigation/requests';
import {noticeShown} from '../../store/notices/slice';
import {reportOpened} from '../../store/report/slice';
import {api} from '../../store/requests/api';
import {
  messageDraftChanged,
  queuedMessageRemoved,
  queuedMessageUpdated,
} from '../../store/sendQueue/slice';
import {selectCurrentUserId} from '../../store/session/selectors';
import type {SheetOption} from '../shared/OptionsSheet';
import {isQueuedMessage, type ChatEntry} from './chatRows';
import {MessageActionsContext} from './messageActions';

/** Copy, and each link, which a screen reader cannot reach inside a bubble. */
function useTextOptions(text: string | null): SheetOption[] {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {shareGateway} = usePlatform();
  const openUrl = useCommand(openExternalUrl);
  if (!text) return [];
  const urlsByLink = new Map(
    splitLinks(text).flatMap(segment => (segment.url ? [[segment.text, segment.url]] : [])),
  );
  return [
    {
      label: t('chat.copy'),
      icon: faCopy,
      onSelect() {
        shareGateway.copyText(text);
        dispatch(noticeShown({message: t('chat.copied')}));
      },
    },
    ...Array.from(urlsByLink, ([link, url]) => ({
      label: t('chat.openLink', {link}),
      icon: faArrowUpRightFromSquare,
      onSelect: () => openUrl.run(url),
    })),
  ];
}

/** The actions that the user may take on `entry`. `onDelete` confirms the deletion of a sent message. */
export function useMessageOptions(entry: ChatEntry, onDelete: () => void): SheetOption[] {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isWritable} = use(MessageActionsContext);
  const {planId} = entry;
  const plan = usePlan(planId);
  const pin = useCommand(api.pinMessage, {scope: planId});
  const userId = useAppSelector(selectCurrentUserId);
  const isQueued = isQueuedMessage(entry);
  const sender = useUser(isQueued ? null : entry.senderId);
  const textOptions = useTextOptions(entry.text);
  const deleteOption = {label: t('chat.delete'), icon: faTrash, isDestructive: true};

  if (isQueued) {
    const {clientId} = entry;
    return [
      isWritable &&
        entry.rejectionReason !== null && {
          label: t('common.retry'),
          icon: faArrowRotateRight,
          onSelect: () => dispatch(queuedMessageUpdated({clientId, rejectionReason: null})),
        },
      ...textOptions,
      {...deleteOption, onSelect: () => dispatch(queuedMessageRemoved(clientId))},
    ].filter(option => option !== false);
  }

  const isOwn = entry.senderId === userId;
  const isHost = plan?.hostId === userId;
  const isPinned = plan?.pinnedMessage?.id === entry.id;
  return [
    isWritable && {
      label: t('chat.reply'),
      icon: faReply,
      onSelect: () => dispatch(messageDraftChanged({planId, replyToMessageId: entry.id})),
    },
    ...textOptions,
    isHost &&
      (isWritable || isPinned) && {
        label: t(isPinned ? 'chat.unpin' : 'chat.pin'),
        icon: faThumbtack,
        onSelect: () => pin.run({planId, messageId: isPinned ? null : entry.id}),
      },
    (isOwn || isHost) && {...deleteOption, onSelect: onDelete},
    !isOwn && {
      label: t('chat.report'),
      icon: faFlag,
      isDestructive: true,
      onSelect: () =>
        dispatch(reportOpened({targetType: 'message', targetId: entry.id, user: sender})),
    },
  ].filter(option => option !== false);
}

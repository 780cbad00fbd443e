import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useTranslation} from 'react-i18next';
import {useCommand} from '../../hooks/useCommand';
import {useSheet, type SheetVisibility} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useUser} from '../../hooks/useUsers';
import {usePlatform} from '../../platform/PlatformContext';
import {openExternalUrl} from '../../store/navigation/requests';
import {noticeShown} from '../../store/notices/slice';
import {queuedMessageRemoved} from '../../store/sendQueue/slice';
import {selectCurrentUserId} from '../../store/session/selectors';
import ReportFormSheet from '../Moderation/ReportFormSheet';
import OptionsSheet, {type SheetOption} from '../shared/OptionsSheet';
import {isQueuedMessage, type ChatEntry} from './chatRows';
import {findMessageLinks} from './messageLinks';

interface MessageOptionsSheetProps extends SheetVisibility {
  entry: ChatEntry;
}

export default function MessageOptionsSheet({
  entry,
  ...sheetProps
}: MessageOptionsSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {shareGateway} = usePlatform();
  const opening = useCommand(openExternalUrl);
  const reportForm = useSheet();
  const userId = useAppSelector(selectCurrentUserId);
  const isQueued = isQueuedMessage(entry);
  const sender = useUser(isQueued ? null : entry.senderId);
  const rejectionReason = isQueued ? entry.rejectionReason : null;
  const text = entry.text ?? '';

  function copyText(): void {
    shareGateway.copyText(text);
    dispatch(noticeShown({message: t('chat.copied')}));
  }

  // A screen reader cannot reach a link inside a bubble, so each one is also an option.
  const linkUrls = new Map(findMessageLinks(text).map(({value, href}) => [value, href]));
  const options = Array.from(linkUrls, ([link, url]): SheetOption => ({
    label: t('chat.openLink', {link}),
    icon: faArrowUpRightFromSquare,
    onSelect: () => opening.run(url),
  }));
  if (text) options.unshift({label: t('chat.copy'), icon: faCopy, onSelect: copyText});
  if (isQueued && rejectionReason) {
    options.push({
      label: t('chat.delete'),
      icon: faTrash,
      isDestructive: true,
      onSelect: () => dispatch(queuedMessageRemoved(entry.clientId)),
    });
  }
  if (!isQueued && entry.senderId !== userId)
    options.push({
      label: t('chat.report'),
      icon: faFlag,
      isDestructive: true,
      onSelect: reportForm.open,
    });

  return (
    <>
      <OptionsSheet
        {...sheetProps}
        title={t(rejectionReason ? 'chat.notSent' : 'chat.messageOptions')}
        subtitle={rejectionReason ?? undefined}
        options={options}
      />
      {!isQueued && (
        <ReportFormSheet
          key={entry.id}
          {...reportForm.props}
          targetType="message"
          targetId={entry.id}
          user={sender}
        />
      )}
    </>
  );
}

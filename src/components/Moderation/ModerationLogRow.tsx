import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faUserCheck} from '@fortawesome/free-solid-svg-icons/faUserCheck';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import {faUserShield} from '@fortawesome/free-solid-svg-icons/faUserShield';
import {faUserSlash} from '@fortawesome/free-solid-svg-icons/faUserSlash';
import {EVIDENCE_SOURCE_TYPES, type ModerationLogEntry} from '@nowish/contract';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../hooks/useTranslation';
import ListRow from '../shared/ListRow';
import {useInstantFormatter} from './useInstantFormatter';

interface ModerationLogRowProps {
  entry: ModerationLogEntry;
}

const ACTION_ICONS = {
  dismiss: faCheck,
  remove_content: faTrash,
  suspend: faUserSlash,
  lift_suspension: faUserCheck,
  appoint_moderator: faUserShield,
  revoke_moderator: faUserMinus,
};

export default function ModerationLogRow({
  entry: {action, targetUser, moderator, removedCounts, report, createdAt},
}: ModerationLogRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const formatInstant = useInstantFormatter();
  const removedItems = EVIDENCE_SOURCE_TYPES.flatMap(type => {
    const count = removedCounts[type];
    return count ? t(`moderation.sourceCount.${type}`, {count}) : [];
  }).join(' · ');
  const lines = [
    `${moderator?.displayName ?? t('moderation.operator')} · ${formatInstant(createdAt)}`,
    removedItems && t('moderation.removedItems', {items: removedItems}),
    report?.reason && t('moderation.logReason', {reason: report.reason.replace(/\n+/g, ' · ')}),
    report?.excerpt && t('moderation.logExcerpt', {excerpt: report.excerpt}),
  ];
  return (
    <ListRow
      icon={ACTION_ICONS[action]}
      title={t(`moderation.log.${action}`, {
        name: targetUser?.displayName ?? t('common.deletedUser'),
      })}
      titleColor="text"
      isDestructive={action === 'remove_content' || action === 'suspend'}
      subtitle={lines.filter(Boolean).join('\n')}
      subtitleLineCount={8}
      onPress={
        report ? () => navigation.navigate('ModerationReport', {reportId: report.id}) : undefined
      }
    />
  );
}

import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faUserCheck} from '@fortawesome/free-solid-svg-icons/faUserCheck';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import {faUserShield} from '@fortawesome/free-solid-svg-icons/faUserShield';
import {faUserSlash} from '@fortawesome/free-solid-svg-icons/faUserSlash';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {api} from '../../store/requests/api';
import EmptyState from '../shared/EmptyState';
import ListRow from '../shared/ListRow';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';

const ACTION_ICONS = {
  dismiss: faCheck,
  remove_content: faTrash,
  suspend: faUserSlash,
  lift_suspension: faUserCheck,
  appoint_moderator: faUserShield,
  revoke_moderator: faUserMinus,
};

export default function ModerationLogScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const query = usePagedQuery(api.listModerationLog, {});
  const formatInstant = (instantMs: number): string =>
    t('format.dayAndTime', {
      day: formatter.formatDate(instantMs, {day: 'numeric', month: 'short', year: 'numeric'}),
      time: formatter.formatTime(instantMs),
    });
  return (
    <Screen header={<StackHeader title={t('moderation.logTitle')} />}>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={faClockRotateLeft}
            title={t('moderation.logEmptyTitle')}
            message={t('moderation.logEmptyMessage')}
          />
        }
        renderItem={({action, targetUser, moderator, createdAt}) => (
          <ListRow
            icon={ACTION_ICONS[action]}
            title={t(`moderation.log.${action}`, {
              name: targetUser?.displayName ?? t('common.deletedUser'),
            })}
            titleColor="text"
            isDestructive={action === 'remove_content' || action === 'suspend'}
            subtitle={`${moderator?.displayName ?? t('moderation.operator')} · ${formatInstant(Date.parse(createdAt))}`}
          />
        )}
      />
    </Screen>
  );
}

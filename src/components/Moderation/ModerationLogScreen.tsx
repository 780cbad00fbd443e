import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import EmptyState from '../shared/EmptyState';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import ModerationLogRow from './ModerationLogRow';

export default function ModerationLogScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const query = usePagedQuery(api.listModerationLog, {});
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
        renderItem={entry => <ModerationLogRow entry={entry} />}
      />
    </Screen>
  );
}

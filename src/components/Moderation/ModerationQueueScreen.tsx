import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type {Report, ReportAction} from '@nowish/contract';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import EmptyState from '../shared/EmptyState';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import ReportCard from './ReportCard';
import ResolutionSheet from './ResolutionSheet';

export default function ModerationQueueScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const query = usePagedQuery(api.listReports, {});
  const {target, ...sheet} = useSheet<{report: Report; action: ReportAction}>();
  return (
    <Screen header={<StackHeader title={t('moderation.queueTitle')} />}>
      <PagedList
        query={query}
        hasDividers={false}
        emptyState={
          <EmptyState
            icon={faShieldHalved}
            title={t('moderation.queueEmptyTitle')}
            message={t('moderation.queueEmptyMessage')}
          />
        }
        renderItem={report => <ReportCard report={report} onAction={sheet.open} />}
      />
      {target && <ResolutionSheet {...sheet.props} {...target} onFailure={query.refetch} />}
    </Screen>
  );
}

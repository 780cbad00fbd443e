import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type {Report, ReportAction} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {useCommand} from '../../hooks/useCommand';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useSheet} from '../../hooks/useSheet';
import {api} from '../../store/requests/api';
import ConfirmSheet from '../shared/ConfirmSheet';
import EmptyState from '../shared/EmptyState';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import ReportCard from './ReportCard';

const resolveReport = {...api.resolveReport, invalidates: [api.listReports, api.listModerationLog]};

export default function ModerationQueueScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const query = usePagedQuery(api.listReports, {});
  const {target, ...sheet} = useSheet<{report: Report; action: ReportAction}>();
  const resolution = useCommand(resolveReport, {
    scope: target && `${target.report.id}/${target.action}`,
    failureDisplay: 'inline',
  });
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
        renderItem={report => (
          <ReportCard report={report} onAction={action => sheet.open({report, action})} />
        )}
      />
      {target && (
        <ConfirmSheet
          {...sheet.props}
          title={t(`moderation.actions.${target.action}.title`, {
            name: target.report.targetUser?.displayName,
          })}
          message={
            target.action === 'dismiss'
              ? t('moderation.actions.dismiss.message')
              : t(`moderation.actions.${target.action}.message.${target.report.targetType}`)
          }
          confirmLabel={t(`moderation.actions.${target.action}.label`)}
          isDestructive={target.action !== 'dismiss'}
          isBusy={resolution.isPending}
          error={resolution.failure?.message}
          onConfirm={() =>
            resolution.run(
              {reportId: target.report.id, action: target.action},
              {onSuccess: sheet.props.onClose, onFailure: query.refetch},
            )
          }
        />
      )}
    </Screen>
  );
}

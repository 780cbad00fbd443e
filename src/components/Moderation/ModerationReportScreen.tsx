import type {Report, ReportAction} from '@nowish/contract';
import {StyleSheet} from 'react-native';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useQuery} from '../../hooks/useQuery';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import Card from '../shared/Card';
import PagedList from '../shared/PagedList';
import QueryStatus from '../shared/QueryStatus';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import EvidenceRow from './EvidenceRow';
import ReportActions from './ReportActions';
import ReportSummary from './ReportSummary';
import ResolutionSheet from './ResolutionSheet';

export default function ModerationReportScreen({
  route: {params},
}: ScreenProps<'ModerationReport'>): React.JSX.Element {
  const {t} = useTranslation();
  const reportQuery = useQuery(api.getReport, params);
  const evidenceQuery = usePagedQuery(api.listReportEvidence, params);
  const {target, ...sheet} = useSheet<{report: Report; action: ReportAction}>();
  const report = reportQuery.result;
  return (
    <Screen surface="card" header={<StackHeader title={t('moderation.reportTitle')} />}>
      {report ? (
        <PagedList
          query={evidenceQuery}
          hasDividers={false}
          header={
            <Card style={styles.summary}>
              <ReportSummary report={report} />
              {report.resolvedAt === null && (
                <ReportActions report={report} onAction={sheet.open} />
              )}
            </Card>
          }
          emptyState={null}
          renderItem={entry => <EvidenceRow entry={entry} style={styles.entry} />}
        />
      ) : (
        <QueryStatus query={reportQuery} />
      )}
      {target && <ResolutionSheet {...sheet.props} {...target} onFailure={reportQuery.refetch} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.md, margin: SPACING.md, marginTop: SPACING.xs},
  entry: {marginHorizontal: SPACING.md, marginBottom: SPACING.xs},
});

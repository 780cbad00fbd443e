import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../hooks/useTranslation';
import {SPACING} from '../../theme';
import Button from '../shared/Button';
import Card from '../shared/Card';
import EvidenceRow from './EvidenceRow';
import ReportActions, {type ReportActionsProps} from './ReportActions';
import ReportSummary from './ReportSummary';

export default function ReportCard({report, onAction}: ReportActionsProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasEvidence = report.evidenceEntryCount > 0;
  return (
    <Card role="article" style={styles.card}>
      <ReportSummary report={report} reasonLineCount={hasEvidence ? 8 : undefined} />
      {hasEvidence && (
        <View style={styles.evidence}>
          {report.snapshot.map(entry => (
            <EvidenceRow key={entry.id} entry={entry} lineCount={4} />
          ))}
          <Button
            label={t('moderation.seeEvidence', {count: report.evidenceEntryCount})}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('ModerationReport', {reportId: report.id})}
          />
        </View>
      )}
      <ReportActions report={report} onAction={onAction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, marginHorizontal: SPACING.md, marginVertical: 6},
  evidence: {gap: SPACING.xs, marginBottom: -SPACING.sm},
});

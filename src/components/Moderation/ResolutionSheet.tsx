import {
  EVIDENCE_SOURCE_TYPES,
  type EvidenceSourceType,
  type Report,
  type ReportAction,
} from '@nowish/contract';
import {useState} from 'react';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import ConfirmSheet from '../shared/ConfirmSheet';
import ListGroup from '../shared/ListGroup';
import SectionLabel from '../shared/SectionLabel';
import SwitchRow from '../shared/SwitchRow';

interface ResolutionSheetProps extends SheetVisibility {
  report: Report;
  action: ReportAction;
  onFailure: () => void;
}

const resolveReport = {
  ...api.resolveReport,
  invalidates: [api.listReports, api.getReport, api.listModerationLog],
};

export default function ResolutionSheet({
  report,
  action,
  onFailure,
  ...visibility
}: ResolutionSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const resolution = useSheetCommand(resolveReport, {
    scope: `${report.id}/${action}`,
    isVisible: visibility.isVisible,
  });
  const [retainedSourceTypes, setRetainedSourceTypes] = useState<EvidenceSourceType[]>([]);
  // A suspension hides the profile and does not remove it.
  const removableTypes = EVIDENCE_SOURCE_TYPES.filter(
    type => report.evidenceCounts[type] && !(action === 'suspend' && type === 'profile'),
  );
  const hasChoice =
    report.targetType === 'user' && action !== 'dismiss' && removableTypes.length > 0;
  const isRemovalEmpty =
    action === 'remove_content' && removableTypes.every(type => retainedSourceTypes.includes(type));

  function setRemoved(type: EvidenceSourceType, isRemoved: boolean): void {
    setRetainedSourceTypes(types =>
      isRemoved ? types.filter(other => other !== type) : [...types, type],
    );
  }

  return (
    <ConfirmSheet
      {...visibility}
      title={t(`moderation.actions.${action}.title`, {name: report.targetUser?.displayName})}
      message={
        action === 'dismiss'
          ? t('moderation.actions.dismiss.message')
          : t(`moderation.actions.${action}.message.${report.targetType}`)
      }
      confirmLabel={t(`moderation.actions.${action}.label`)}
      isDestructive={action !== 'dismiss'}
      isBusy={resolution.isPending}
      isConfirmDisabled={isRemovalEmpty || resolution.failure?.code === 'REPORT_RESOLVED'}
      failure={resolution.failure}
      onConfirm={() =>
        resolution.run(
          {reportId: report.id, action, retainedSourceTypes},
          {onSuccess: visibility.onClose, onFailure},
        )
      }
      onDismissed={() => setRetainedSourceTypes([])}>
      {hasChoice && (
        <>
          <SectionLabel label={t('moderation.removalChoice')} isPadded={false} />
          <ListGroup isInset>
            {removableTypes.map(type => (
              <SwitchRow
                key={type}
                title={t(`moderation.sourceCount.${type}`, {
                  count: report.evidenceCounts[type] ?? 0,
                })}
                isOn={!retainedSourceTypes.includes(type)}
                onChange={isOn => setRemoved(type, isOn)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </ConfirmSheet>
  );
}

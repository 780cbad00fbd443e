import type {Report, ReportAction} from '@nowish/contract';
import {useTranslation} from '../../hooks/useTranslation';
import Button from '../shared/Button';
import ButtonRow from '../shared/ButtonRow';

export interface ReportActionsProps {
  report: Report;
  onAction: (selection: {report: Report; action: ReportAction}) => void;
}

export default function ReportActions({report, onAction}: ReportActionsProps): React.JSX.Element {
  const {t} = useTranslation();
  const renderAction = (action: ReportAction): React.JSX.Element => (
    <Button
      label={t(`moderation.actions.${action}.label`)}
      variant={action === 'dismiss' ? 'outlined' : 'dangerOutlined'}
      size="small"
      onPress={() => onAction({report, action})}
    />
  );
  return (
    <ButtonRow>
      {report.evidenceEntryCount > 0 && renderAction('remove_content')}
      {report.targetUser && !report.isTargetUserSuspended && renderAction('suspend')}
      {renderAction('dismiss')}
    </ButtonRow>
  );
}

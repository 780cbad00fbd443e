import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import type {ReportTargetType} from '@nowish/contract';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {reportOpened} from '../../store/report/slice';
import Button from '../shared/Button';

interface ReportButtonProps {
  targetType: ReportTargetType;
  targetId: string;
}

/** Reports a target that the user can no longer open, so the sheet names no author. */
export default function ReportButton(target: ReportButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      label={t(`report.title.${target.targetType}`)}
      icon={faFlag}
      variant="secondaryText"
      size="small"
      onPress={() => dispatch(reportOpened({...target, user: null}))}
    />
  );
}

import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {reportClosed} from '../../store/report/slice';
import ReportFormSheet from './ReportFormSheet';

/** Shows the report that `reportOpened` names. It is outside every screen, so it outlives them. */
export default function ReportHost(): React.JSX.Element | null {
  const dispatch = useAppDispatch();
  const {target, isOpen} = useAppSelector(state => state.report);
  if (!target) return null;
  return (
    <ReportFormSheet {...target} isVisible={isOpen} onClose={() => dispatch(reportClosed())} />
  );
}

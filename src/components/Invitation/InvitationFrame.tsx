import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {reportOpened, type ReportTarget} from '../../store/report/slice';
import Button from '../shared/Button';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';

interface InvitationFrameProps {
  reportTarget: ReportTarget;
  footer: React.ReactNode;
  children: React.ReactNode;
}

export default function InvitationFrame({
  reportTarget,
  footer,
  children,
}: InvitationFrameProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen isScrollable isPadded header={<StackHeader />} footer={footer}>
      {children}
      <Button
        label={t('invitation.report')}
        icon={faFlag}
        variant="secondaryText"
        size="small"
        onPress={() => dispatch(reportOpened(reportTarget))}
      />
    </Screen>
  );
}

import {useScreenState} from '../../hooks/useScreenState';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import JoinFields, {EMPTY_JOIN_INPUT} from '../Attendance/JoinFields';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import Sheet from '../shared/Sheet';

interface AskSheetProps extends SheetVisibility {
  plan: StoredPlan;
}

export default function AskSheet({plan, isVisible, onClose}: AskSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const request = useSheetCommand(api.createJoinRequest, {scope: plan.id, isVisible});
  const [input, setInput] = useScreenState('joinRequest', EMPTY_JOIN_INPUT);

  function sendRequest(): void {
    request.run({planId: plan.id, ...input}, {onSuccess: onClose});
  }

  return (
    <Sheet
      title={t('audience.label.approval')}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <FailureNotice failure={request.failure} onRetry={sendRequest} />
          <Button label={t('joinRequest.send')} isBusy={request.isPending} onPress={sendRequest} />
        </>
      }>
      <JoinFields value={input} hasNote maxGuestCount={plan.maxGuestCount} onChange={setInput} />
    </Sheet>
  );
}

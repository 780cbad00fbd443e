import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {getChatReadOnlyReason} from '@nowish/contract';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectNowMs} from '../../store/device/selectors';
import {messageDraftSubmitted} from '../../store/sendQueue/slice';
import {MaxFontScaleContext, PINNED_MAX_FONT_SCALE} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import ArrivalStatusChips from '../Attendance/ArrivalStatusChips';
import IconLine from '../shared/IconLine';
import Composer from './Composer';

interface ChatFooterProps {
  plan: StoredPlan;
}

export default function ChatFooter({plan}: ChatFooterProps): React.JSX.Element {
  const {t} = useTranslation();
  const readOnlyReason = useAppSelector(state => getChatReadOnlyReason(plan, selectNowMs(state)));
  const store = useAppStore();

  // Without a composer, a draft stays reachable as an unsent message.
  useEffect(() => {
    if (!readOnlyReason) return;
    store.dispatch(
      messageDraftSubmitted(plan.id, selectNowMs(store.getState()), t('errors.CHAT_READ_ONLY')),
    );
  }, [plan.id, readOnlyReason, store, t]);

  if (readOnlyReason) return <IconLine icon={faLock} text={t(`chat.readOnly.${readOnlyReason}`)} />;
  return (
    <>
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
        <ArrivalStatusChips plan={plan} style={styles.arrivalChips} />
      </MaxFontScaleContext>
      <Composer planId={plan.id} />
    </>
  );
}

const styles = StyleSheet.create({arrivalChips: {marginVertical: -6}});

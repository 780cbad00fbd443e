import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {use} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectStallReason} from '../../store/sendQueue/selectors';
import {SPACING} from '../../theme';
import type {QueuedMessage} from '../../types/QueuedMessage';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import {MessageActionsContext} from './messageActions';

interface DeliveryStatusProps {
  message: QueuedMessage;
}

export default function DeliveryStatus({message}: DeliveryStatusProps): React.JSX.Element {
  const {t} = useTranslation();
  const {openOptions} = use(MessageActionsContext);
  const {clientId, rejectionReason} = message;
  // Offline, the banner gives the reason.
  const stallReason = useAppSelector(
    state => !selectIsOffline(state) && selectStallReason(state, clientId),
  );

  if (rejectionReason !== null) {
    return (
      <Touchable onPress={() => openOptions(message)} style={styles.status}>
        <Icon icon={faCircleExclamation} size={13} color="error" />
        <AppText variant="caption" color="error" style={styles.reason}>
          {t('chat.notSentReason', {reason: rejectionReason})}
        </AppText>
      </Touchable>
    );
  }
  return (
    <>
      <View style={styles.status}>
        <Icon icon={faClock} size={11} color="secondary" />
        <AppText variant="caption">{t('chat.sending')}</AppText>
      </View>
      {stallReason ? (
        <Touchable onPress={() => openOptions(message)} style={styles.status}>
          <AppText variant="caption" color="warning" style={[styles.reason, styles.stall]}>
            {t('chat.stalled', {reason: stallReason})}
          </AppText>
        </Touchable>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    maxWidth: '78%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 3,
    paddingHorizontal: SPACING.sm,
  },
  reason: {flexShrink: 1},
  stall: {textAlign: 'right'},
});

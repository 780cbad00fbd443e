import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';

interface DeliveryStatusProps {
  rejectionReason: string | null;
  onOpenOptions: () => void;
}

export default function DeliveryStatus({
  rejectionReason,
  onOpenOptions,
}: DeliveryStatusProps): React.JSX.Element {
  const {t} = useTranslation();
  if (rejectionReason === null) {
    return (
      <View style={styles.status}>
        <Icon icon={faClock} size={11} color="secondary" />
        <AppText variant="caption">{t('chat.sending')}</AppText>
      </View>
    );
  }
  return (
    <Touchable onPress={onOpenOptions} style={styles.status}>
      <Icon icon={faCircleExclamation} size={13} color="error" />
      <AppText variant="caption" color="error" style={styles.reason}>
        {t('chat.notSentReason', {reason: rejectionReason})}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  reason: {flexShrink: 1},
});

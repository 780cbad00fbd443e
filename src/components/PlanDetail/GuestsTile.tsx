import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import {getGuestLimit} from '@nowish/contract';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSheet} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {api} from '../../store/requests/api';
import {SPACING, useThemedStyles, type Theme} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import {getGuestCapacity, getOtherAttendeeCount} from '../../utils/attendance';
import GuestStepper from '../Attendance/GuestStepper';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import Icon from '../shared/Icon';
import Sheet from '../shared/Sheet';
import Touchable from '../shared/Touchable';

interface GuestsTileProps {
  plan: StoredPlan;
  style: StyleProp<ViewStyle>;
}

/** Changes the viewer's guests, or the seats that the host holds. Empty if the viewer can have none. */
export default function GuestsTile({plan, style}: GuestsTileProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const userId = useCurrentUser().id;
  const sheet = useSheet<number>('guests');
  const update = useSheetCommand(api.joinPlan, {
    scope: `guests/${plan.id}`,
    isVisible: sheet.props.isVisible,
  });
  // A lowered limit keeps existing guests.
  const guestLimit = Math.max(getGuestLimit(plan, userId), plan.guestCount);
  const guestCapacity = getGuestCapacity(plan.capacity, getOtherAttendeeCount(plan), guestLimit);
  const guestCount = sheet.target ?? plan.guestCount;
  if (guestLimit === 0) return null;

  function saveGuestCount(): void {
    if (guestCount === plan.guestCount) sheet.props.onClose();
    else update.run({planId: plan.id, guestCount}, {onSuccess: sheet.props.onClose});
  }

  function getSubtitle(): string {
    if (guestCapacity === 0) return t('capacityAlert.fullHint');
    return userId === plan.hostId
      ? t('guests.hostHint')
      : t('guests.limit', {count: guestCapacity});
  }

  return (
    <>
      <Touchable onPress={() => sheet.open(plan.guestCount)} style={style}>
        <View style={styles.circle}>
          <Icon icon={faUserPlus} size={18} color="accentText" />
        </View>
        <AppText variant="strongCaption" color="accentText" numberOfLines={1} isCentered>
          {t('guests.tile')}
        </AppText>
      </Touchable>
      <Sheet
        title={t('guests.title')}
        subtitle={getSubtitle()}
        {...sheet.props}
        footer={
          <>
            <FailureNotice failure={update.failure} onRetry={saveGuestCount} />
            <Button label={t('common.save')} isBusy={update.isPending} onPress={saveGuestCount} />
          </>
        }>
        <GuestStepper
          label={t('guests.title')}
          value={guestCount}
          maxValue={guestCapacity}
          formatValue={count => (count === 0 ? t('guests.none') : t('guests.count', {count}))}
          textVariant="heading"
          onChange={sheet.open}
          style={styles.stepper}
        />
      </Sheet>
    </>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    circle: {
      width: 44,
      height: 44,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: SPACING.xs,
      borderRadius: 22,
      backgroundColor: colors.accentTint,
    },
    stepper: {paddingHorizontal: SPACING.lg},
  });

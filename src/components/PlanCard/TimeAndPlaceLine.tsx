import {getPlanEndMs, getPlanStartMs} from '@nowish/contract';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDistanceLabel} from '../../hooks/useDistanceLabel';
import {useFormatter} from '../../hooks/useFormatter';
import {usePlanStatus} from '../../hooks/usePlanStatus';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {getNowEnd} from '../../store/explore/filters';
import type {StoredPlan} from '../../types/StoredPlan';
import {formatPlaceName} from '../../utils/formatPlaceName';
import AppText from '../shared/AppText';

interface TimeAndPlaceLineProps {
  plan: StoredPlan;
  hasDay: boolean;
  /** Otherwise the line truncates the place, and never the time or the distance. */
  isWrapped: boolean;
  isMuted: boolean;
}

const SEPARATOR = '\u00A0· ';
/** The margins, padding and cover of a card. */
const CARD_INSET = 112;
const CHARACTER_WIDTH = 6.4;
const MIN_PLACE_LENGTH = 12;

export default function TimeAndPlaceLine({
  plan,
  hasDay,
  isWrapped,
  isMuted,
}: TimeAndPlaceLineProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {width, fontScale} = useWindowDimensions();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const status = usePlanStatus(plan);
  const distance = useDistanceLabel(plan.place);
  const isClosed = status === 'ended' || status === 'cancelled';
  const isNow = plan.startAt < getNowEnd(nowMs);
  const place = formatPlaceName(plan, t);

  function getTimeLabel(): string {
    if (isClosed) return t(`planStatus.${status}`);
    if (status === 'started')
      return t('planCard.until', {time: formatter.formatPlanTime(getPlanEndMs(plan), plan)});
    if (isNow)
      return t('planCard.startsIn', {duration: formatter.formatTimeUntilStart(plan, nowMs)});
    return hasDay
      ? formatter.formatPlanStart(plan, nowMs)
      : formatter.formatPlanTime(getPlanStartMs(plan), plan);
  }

  const timeLabel = getTimeLabel();
  // "19:00 Lisbon time" and "1.5 km from centre" leave the place no room on their line.
  const minLength = timeLabel.length + MIN_PLACE_LENGTH + (distance?.length ?? 0);
  const isOverflowing = minLength * CHARACTER_WIDTH * fontScale > width - CARD_INSET;
  const liveColor = isNow ? 'accentText' : 'text';
  const time = (
    <AppText
      variant="chip"
      color={isMuted || isClosed ? 'secondary' : liveColor}
      style={styles.time}>
      {timeLabel}
    </AppText>
  );

  if (isWrapped || isOverflowing)
    return (
      <View>
        {time}
        <AppText variant="secondary">
          {distance ? place + SEPARATOR + distance.replace(/(\d) /, '$1\u00A0') : place}
        </AppText>
      </View>
    );
  return (
    <View style={styles.line}>
      {time}
      <View style={styles.place}>
        <AppText variant="secondary" numberOfLines={1} style={styles.placeName}>
          {SEPARATOR + place}
        </AppText>
        {distance !== null && <AppText variant="secondary">{SEPARATOR + distance}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row'},
  time: {fontWeight: '700'},
  place: {flex: 1, flexDirection: 'row'},
  placeName: {flexShrink: 1},
});

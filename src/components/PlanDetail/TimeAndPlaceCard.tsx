import {faAlignLeft} from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {getDistanceKm, getPlanStartMs, MINUTE_MS} from '@nowish/contract';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {selectDevicePosition} from '../../store/location/selectors';
import type {StoredPlan} from '../../types/StoredPlan';
import {formatPlaceName} from '../../utils/formatPlaceName';
import DirectionsButton from '../Attendance/DirectionsButton';
import ListGroup from '../shared/ListGroup';
import CalendarButton from './CalendarButton';
import DetailRow from './DetailRow';
import PlaceMap from './PlaceMap';

interface TimeAndPlaceCardProps {
  plan: StoredPlan;
}

/** A shorter distance would be formatted as 0.0. */
const MIN_SHOWN_DISTANCE_KM = 0.1;
const MIN_WIDTH_FOR_SIDE_MAP = 360;

export default function TimeAndPlaceCard({plan}: TimeAndPlaceCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {width, fontScale} = useWindowDimensions();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const position = useAppSelector(selectDevicePosition);
  const isLive = useIsPlanLive(plan);
  const {place} = plan;
  // Erasure and moderation clear the name of the place.
  const hasPlace = place.name !== '';
  const isPlaceHidden = plan.accessLevel === 'summary';
  const distanceKm = position ? getDistanceKm(position, place) : 0;
  const startMs = getPlanStartMs(plan);
  const elapsedMinutes = Math.floor((nowMs - startMs) / MINUTE_MS);

  const timeRow = (
    <DetailRow
      icon={faClock}
      title={formatter.formatPlanTimeRange(plan)}
      details={[
        formatter.formatDay(startMs, nowMs, plan),
        isLive && elapsedMinutes > 0
          ? t('planDetail.startedAgo', {duration: formatter.formatDuration(elapsedMinutes)})
          : formatter.formatDuration(plan.durationMin),
      ]}
      action={isLive && plan.rsvpState === 'going' && <CalendarButton planId={plan.id} />}
    />
  );
  const placeRow = (
    <DetailRow
      icon={faLocationDot}
      title={formatPlaceName(plan, t)}
      details={[
        place.isApproximate && !isPlaceHidden && t('planDetail.approximatePin'),
        distanceKm >= MIN_SHOWN_DISTANCE_KM &&
          t(isPlaceHidden ? 'planDetail.approximateDistance' : 'planDetail.distance', {
            distance: formatter.formatDistance(distanceKm),
          }),
      ]}
      action={isLive && <DirectionsButton place={place} />}
    />
  );
  const map = <PlaceMap place={place} category={plan.category} isPlaceHidden={isPlaceHidden} />;
  // A past plan has no buttons, which leaves room for the map beside its rows.
  const hasSideMap = hasPlace && !isLive && width / fontScale >= MIN_WIDTH_FOR_SIDE_MAP;

  return (
    <ListGroup isInset>
      {plan.details ? (
        <DetailRow icon={faAlignLeft} title={plan.details} titleVariant="body" />
      ) : null}
      {hasSideMap ? (
        <View style={styles.columns}>
          <View style={styles.rows}>
            {timeRow}
            {placeRow}
          </View>
          <View style={styles.sideMap}>{map}</View>
        </View>
      ) : (
        timeRow
      )}
      {hasPlace && !hasSideMap && map}
      {hasPlace && !hasSideMap && placeRow}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  rows: {flex: 3},
  sideMap: {flex: 2},
});

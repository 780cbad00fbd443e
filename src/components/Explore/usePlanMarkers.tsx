import {CATEGORIES, getPlanStartMs, type Category, type PlanPin} from '@nowish/contract';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {MapMarker} from '../../platform/MapView';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectSearchTimeZone} from '../../store/explore/selectors';
import {selectNowEnd, selectTodayEnd} from '../../store/explore/timeSelectors';
import {CATEGORY_EMOJI} from '../../theme';
import type {Cluster, Size} from '../../utils/clustering';
import ClusterPin from '../Map/ClusterPin';
import TimePin, {type PinTiming} from '../Map/TimePin';

interface PlanMarkerOptions {
  clusters: Cluster<PlanPin>[];
  markerSize: Size;
  selectedPlanId: string | null;
  onPress: (cluster: Cluster<PlanPin>) => void;
}

interface MarkerContent {
  element: React.ReactElement;
  /** The parts of the spoken label. */
  phrases: (string | false | undefined)[];
}

const FADE_IN_DURATION_MS = 450;

/** Returns the categories of `pins`, most frequent first. */
function getCategories(pins: PlanPin[]): Category[] {
  return CATEGORIES.map(category => ({
    category,
    count: pins.filter(pin => pin.category === category).length,
  }))
    .filter(({count}) => count > 0)
    .sort((first, second) => second.count - first.count)
    .map(({category}) => category);
}

export function usePlanMarkers({
  clusters,
  markerSize,
  selectedPlanId,
  onPress,
}: PlanMarkerOptions): MapMarker[] {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isMotionReduced = useReducedMotion();
  const isMuted = useAppSelector(selectIsOffline);
  const nowEnd = useAppSelector(selectNowEnd);
  const todayEnd = useAppSelector(selectTodayEnd);
  const timeZone = useAppSelector(selectSearchTimeZone);
  const addedPlanIds = useAppSelector(state => state.explore.addedPlanIds);

  return useMemo(() => {
    function getTiming(pin: PlanPin): {timing: PinTiming; label: string} {
      if (pin.startAt < nowEnd) return {timing: 'now', label: t('filters.time.now')};
      const startMs = getPlanStartMs(pin);
      return pin.startAt < todayEnd
        ? {timing: 'today', label: formatter.formatTime(startMs, timeZone)}
        : {timing: 'later', label: formatter.formatDate(startMs, {weekday: 'short'}, timeZone)};
    }

    function getPinContent(pin: PlanPin, isSelected: boolean): MarkerContent {
      const {category, goingCount} = pin;
      const {timing, label} = getTiming(pin);
      const caption = pin.isPlaceHidden ? t('map.askToJoin') : undefined;
      return {
        element: (
          <TimePin {...{category, timing, label, goingCount, caption, isSelected, isMuted}} />
        ),
        phrases: [
          t(`map.pin.${category}`),
          label,
          t('attendance.goingCount', {count: goingCount}),
          caption,
        ],
      };
    }

    function getClusterContent(pins: PlanPin[], isSelected: boolean): MarkerContent {
      const categories = getCategories(pins);
      const emoji = categories
        .slice(0, pins.length < 100 ? 2 : 1)
        .map(category => CATEGORY_EMOJI[category])
        .join('');
      const label = t('explore.planCount', {count: pins.length});
      const nowCount = pins.filter(({startAt}) => startAt < nowEnd).length;
      return {
        element: <ClusterPin {...{emoji, label, isSelected, isMuted}} hasNowPlan={nowCount > 0} />,
        phrases: [
          label,
          ...categories.map(category => t(`category.${category}`)),
          nowCount > 0 && t('map.nowCount', {nowCount}),
        ],
      };
    }

    return clusters.map((cluster): MapMarker => {
      const [pin] = cluster;
      const isSelected = cluster.some(({id}) => id === selectedPlanId);
      const {element, phrases} =
        cluster.length > 1
          ? getClusterContent(cluster, isSelected)
          : getPinContent(pin, isSelected);
      const accessibilityLabel = phrases.filter(Boolean).join(', ');
      const isAdded = cluster.every(({id}) => addedPlanIds.includes(id));
      return {
        id: [pin.id, accessibilityLabel, isSelected, isMuted].join(),
        lat: pin.lat,
        lng: pin.lng,
        anchor: 'bottom',
        zIndex: 1,
        accessibilityLabel,
        fadeInDurationMs: isAdded && !isMotionReduced ? FADE_IN_DURATION_MS : 0,
        content: <View style={[styles.frame, markerSize]}>{element}</View>,
        onPress: () => onPress(cluster),
      };
    });
  }, [
    addedPlanIds,
    clusters,
    formatter,
    isMotionReduced,
    isMuted,
    markerSize,
    nowEnd,
    onPress,
    selectedPlanId,
    t,
    timeZone,
    todayEnd,
  ]);
}

const styles = StyleSheet.create({frame: {alignItems: 'center', justifyContent: 'flex-end'}});

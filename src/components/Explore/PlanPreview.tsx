import {useWindowDimensions} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useWatchedPlan} from '../../hooks/usePlan';
import {useTranslation} from '../../hooks/useTranslation';
import {PINNED_MAX_FONT_SCALE} from '../../theme';
import PlanCard from '../PlanCard/PlanCard';
import PlanCardPlaceholder from '../PlanCard/PlanCardPlaceholder';
import Card from '../shared/Card';
import FailureNotice from '../shared/FailureNotice';
import MapOverlay from './MapOverlay';
import SwipeablePanel from './SwipeablePanel';

interface PlanPreviewProps {
  planId: string;
  mapHeight: number;
  onDismiss: () => void;
}

/** At a font scale of 1, a shorter map cannot show its pin and buttons above a whole card. */
const MIN_MAP_HEIGHT = 290;

export default function PlanPreview({
  planId,
  mapHeight,
  onDismiss,
}: PlanPreviewProps): React.JSX.Element {
  const {t} = useTranslation();
  const {plan, failure, refetch} = useWatchedPlan(planId);
  const fontScale = Math.min(useWindowDimensions().fontScale, PINNED_MAX_FONT_SCALE);
  useAnnouncement(plan?.pitch);

  function renderCard(): React.JSX.Element {
    if (plan) return <PlanCard plan={plan} isMinimal={mapHeight < MIN_MAP_HEIGHT * fontScale} />;
    if (!failure) return <PlanCardPlaceholder />;
    return (
      <Card>
        <FailureNotice failure={failure} onRetry={refetch} />
      </Card>
    );
  }

  return (
    <SwipeablePanel label={t('map.preview')} onDismiss={onDismiss}>
      <MapOverlay>{renderCard()}</MapOverlay>
    </SwipeablePanel>
  );
}

import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useWatchedPlan} from '../../hooks/usePlan';
import PlanCard from '../PlanCard/PlanCard';
import PlanCardPlaceholder from '../PlanCard/PlanCardPlaceholder';
import Card from '../shared/Card';
import FailureNotice from '../shared/FailureNotice';
import MapOverlay from './MapOverlay';
import SwipeablePanel from './SwipeablePanel';

interface PlanPreviewProps {
  planId: string;
  onDismiss: () => void;
}

export default function PlanPreview({planId, onDismiss}: PlanPreviewProps): React.JSX.Element {
  const {t} = useTranslation();
  const {plan, failure, refetch} = useWatchedPlan(planId);
  useAnnouncement(plan?.pitch);

  function renderCard(): React.JSX.Element {
    if (plan) return <PlanCard plan={plan} isCompact />;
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

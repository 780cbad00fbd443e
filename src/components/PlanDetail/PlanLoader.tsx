import {faCalendarXmark} from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useWatchedPlan} from '../../hooks/usePlan';
import {useTranslation} from '../../hooks/useTranslation';
import {RADII, SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import {isRetryableFailure} from '../../utils/retry';
import ReportButton from '../Moderation/ReportButton';
import EmptyState from '../shared/EmptyState';
import Placeholder from '../shared/Placeholder';
import PlaceholderGroup from '../shared/PlaceholderGroup';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';

interface PlanLoaderProps {
  planId: string;
  renderScreen: (plan: StoredPlan) => React.JSX.Element;
}

/** Keeps a plan live for a screen, and replaces that screen while the plan is loading or unavailable. */
export default function PlanLoader({planId, renderScreen}: PlanLoaderProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {plan, failure, refetch} = useWatchedPlan(planId);
  if (plan) return renderScreen(plan);

  function renderStatus(): React.JSX.Element {
    if (!failure)
      return (
        <PlaceholderGroup style={styles.placeholders}>
          <Placeholder width="50%" height={22} />
          <Placeholder height={24} />
          <Placeholder width="65%" height={24} />
          <Placeholder height={220} radius={RADII.card} />
          <Placeholder height={96} radius={RADII.card} />
        </PlaceholderGroup>
      );
    return isRetryableFailure(failure) ? (
      <EmptyState
        icon={faTriangleExclamation}
        tone="muted"
        title={t('planDetail.loadFailed')}
        message={failure.message}
        action={{label: t('common.retry'), onPress: refetch}}
      />
    ) : (
      <EmptyState
        icon={faCalendarXmark}
        tone="muted"
        title={t('planDetail.unavailableTitle')}
        message={t('planDetail.unavailableMessage')}
        action={{label: t('planDetail.findOtherPlans'), onPress: () => navigation.popToTop()}}>
        <ReportButton targetType="plan" targetId={planId} />
      </EmptyState>
    );
  }

  return (
    <Screen isScrollable header={<StackHeader />}>
      {renderStatus()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholders: {gap: SPACING.md, padding: SPACING.gutter},
});

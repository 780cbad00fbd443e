import {StyleSheet, View} from 'react-native';
import {useQuery} from '../../hooks/useQuery';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import {selectOwnLivePlans} from '../../store/plans/selectors';
import {selectCurrentUserId} from '../../store/session/selectors';
import {SPACING} from '../../theme';
import FailureNotice from '../shared/FailureNotice';
import ListGroup from '../shared/ListGroup';
import SectionLabel from '../shared/SectionLabel';
import SharedPlanRow from './SharedPlanRow';

interface SharedPlanListProps {
  userId: string;
}

/** Lists third parties' plans that both users are going to. A block does not change those RSVPs. */
export default function SharedPlanList({userId}: SharedPlanListProps): React.JSX.Element {
  const {t} = useTranslation();
  const currentUserId = useAppSelector(selectCurrentUserId);
  const {result, failure, refetch} = useQuery(api.listSharedPlans, {userId});
  const plans = useAppSelector(selectOwnLivePlans).filter(
    ({id, hostId}) =>
      hostId !== userId && hostId !== currentUserId && result?.items.some(plan => plan.id === id),
  );
  if (plans.length === 0) return <FailureNotice failure={failure} onRetry={refetch} />;
  return (
    <View style={styles.section}>
      <SectionLabel label={t('block.sharedPlans')} isPadded={false} />
      <ListGroup isInset>
        {plans.map(plan => (
          <SharedPlanRow key={plan.id} plan={plan} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: SPACING.sm, paddingTop: SPACING.sm}});

import {getPlanStartMs} from '@nowish/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useQuery} from '../../hooks/useQuery';
import {useAppSelector} from '../../hooks/useStore';
import {api} from '../../store/requests/api';
import {selectPlansById} from '../../store/plans/selectors';
import ProfilePlanRow from '../Profile/ProfilePlanRow';
import Button from '../shared/Button';
import ListGroup from '../shared/ListGroup';
import QueryStatus from '../shared/QueryStatus';

interface ClusterPlanListProps {
  planIds: string[];
}

const PAGE_SIZE = 25;

/** Loads the first page of `planIds`, and renders itself for the remainder on request. */
export default function ClusterPlanList({planIds}: ClusterPlanListProps): React.JSX.Element {
  const {t} = useTranslation();
  const plansById = useAppSelector(selectPlansById);
  const [isExpanded, setIsExpanded] = useState(false);
  const pageIds = planIds.slice(0, PAGE_SIZE);
  const query = useQuery(api.listPlansByIds, {ids: pageIds.join(',')});
  const plans = pageIds
    .flatMap(planId => plansById[planId] ?? [])
    .sort((first, second) => getPlanStartMs(first) - getPlanStartMs(second));

  return (
    <>
      <ListGroup>
        {plans.map(plan => (
          <ProfilePlanRow key={plan.id} plan={plan} />
        ))}
      </ListGroup>
      {plans.length < pageIds.length && (
        <QueryStatus query={query} rowCount={pageIds.length - plans.length} />
      )}
      {isExpanded && <ClusterPlanList planIds={planIds.slice(PAGE_SIZE)} />}
      {!isExpanded && planIds.length > PAGE_SIZE && (
        <Button label={t('common.showMore')} variant="text" onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

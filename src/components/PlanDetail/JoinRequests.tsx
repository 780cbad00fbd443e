import {isOverCapacity, type UserSummary} from '@nowish/contract';
import {StyleSheet} from 'react-native';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import AppText from '../shared/AppText';
import ListGroup from '../shared/ListGroup';
import QueryStatus from '../shared/QueryStatus';
import ShowMoreButton from '../shared/ShowMoreButton';
import JoinRequestRow from './JoinRequestRow';
import RemovalSheet from './RemovalSheet';

interface JoinRequestsProps {
  plan: StoredPlan;
}

/** The host's pending requests. Empty without any. */
export default function JoinRequests({plan}: JoinRequestsProps): React.JSX.Element {
  const {t} = useTranslation();
  const {id: planId, joinRequestCount: count, capacity, goingCount} = plan;
  const query = usePagedQuery(api.listJoinRequests, count > 0 ? {planId} : null);
  const declineSheet = useSheet<UserSummary>();
  const requests = query.items.filter(({user}) => !plan.attendeeIds.includes(user.id));

  return (
    <>
      {count > 0 && (
        <ListGroup isInset>
          <AppText role="heading" variant="button" style={styles.title}>
            {t('joinRequest.count', {count})}
          </AppText>
          {requests.map(request => (
            <JoinRequestRow
              key={request.user.id}
              planId={planId}
              request={request}
              hasRoom={!isOverCapacity({capacity, goingCount: goingCount + 1 + request.guestCount})}
              onDecline={() => declineSheet.open(request.user)}
            />
          ))}
          {(query.isLoading || query.failure) && <QueryStatus query={query} rowCount={1} />}
          {query.hasNextPage && <ShowMoreButton query={query} />}
        </ListGroup>
      )}
      <RemovalSheet
        planId={planId}
        user={declineSheet.target}
        relation="requester"
        {...declineSheet.props}
      />
    </>
  );
}

const styles = StyleSheet.create({title: {paddingHorizontal: 14, paddingVertical: 10}});

import type {UserSummary} from '@nowish/contract';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import ListGroup from '../shared/ListGroup';
import QueryStatus from '../shared/QueryStatus';
import SectionLabel from '../shared/SectionLabel';
import ShowMoreButton from '../shared/ShowMoreButton';
import ParticipantRow from './ParticipantRow';
import RemovalSheet from './RemovalSheet';

interface InviteesProps {
  plan: StoredPlan;
}

/** The people whom the host carried over from the previous plan, and who have not joined. */
export default function Invitees({plan}: InviteesProps): React.JSX.Element {
  const {t} = useTranslation();
  const query = usePagedQuery(api.listInvitees, {planId: plan.id});
  const removalSheet = useSheet<UserSummary>();
  const invitees = query.items.filter(({id}) => !plan.attendeeIds.includes(id));
  return (
    <>
      {invitees.length > 0 && (
        <>
          <SectionLabel label={t('attendees.invited')} />
          <ListGroup>
            {invitees.map(user => (
              <ParticipantRow key={user.id} user={user} onRemove={removalSheet.open} />
            ))}
          </ListGroup>
        </>
      )}
      <QueryStatus query={query} rowCount={1} />
      <ShowMoreButton query={query} />
      <RemovalSheet
        planId={plan.id}
        user={removalSheet.target}
        relation="invitee"
        {...removalSheet.props}
      />
    </>
  );
}

import type {ArrivalStatus} from '@nowish/contract';
import {useTranslation} from '../../hooks/useTranslation';
import ArrivalLabel from '../Attendance/ArrivalLabel';
import AppText from '../shared/AppText';

export interface AttendeeStatusProps {
  isHost: boolean;
  guestCount: number;
  arrivalStatus: ArrivalStatus | undefined;
}

/** "Host · +2 guests · On my way" */
export default function AttendeeStatus({
  isHost,
  guestCount,
  arrivalStatus,
}: AttendeeStatusProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <AppText variant="caption">
      {t(isHost ? 'attendees.host' : 'attendees.going')}
      {guestCount > 0 && ` · ${t('guests.count', {count: guestCount})}`}
      {arrivalStatus && (
        <>
          {' · '}
          <ArrivalLabel status={arrivalStatus} />
        </>
      )}
    </AppText>
  );
}

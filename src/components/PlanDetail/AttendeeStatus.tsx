import type {ArrivalStatus} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import ArrivalLabel from '../Attendance/ArrivalLabel';
import AppText from '../shared/AppText';

export interface AttendeeStatusProps {
  isHost: boolean;
  arrivalStatus: ArrivalStatus | undefined;
}

export default function AttendeeStatus({
  isHost,
  arrivalStatus,
}: AttendeeStatusProps): React.JSX.Element {
  const {t} = useTranslation();
  if (arrivalStatus) return <ArrivalLabel status={arrivalStatus} />;
  return <AppText variant="caption">{t(isHost ? 'attendees.host' : 'attendees.going')}</AppText>;
}

import {useFormatter} from '../../hooks/useFormatter';
import {useTranslation} from '../../hooks/useTranslation';

/** Returns a function that gives a timestamp's full date and time. */
export function useInstantFormatter(): (timestamp: string) => string {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return timestamp => {
    const instantMs = Date.parse(timestamp);
    return t('format.dayAndTime', {
      day: formatter.formatDate(instantMs, {day: 'numeric', month: 'short', year: 'numeric'}),
      time: formatter.formatTime(instantMs),
    });
  };
}

import {useFormatter} from '../../hooks/useFormatter';

interface MessageTimeProps {
  timeMs: number;
}

/** A component, so that only the rows that show a time create a formatter. */
export default function MessageTime({timeMs}: MessageTimeProps): string {
  return useFormatter().formatTime(timeMs);
}

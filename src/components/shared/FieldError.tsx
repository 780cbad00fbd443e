import {useAnnouncement} from '../../hooks/useAnnouncement';
import AppText from './AppText';

interface FieldErrorProps {
  message: string;
}

export default function FieldError({message}: FieldErrorProps): React.JSX.Element {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="secondary" color="error">
      {message}
    </AppText>
  );
}

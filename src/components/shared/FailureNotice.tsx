import type {RequestFailure} from '../../types/RequestFailure';
import {getFailureMessage} from '../../utils/failureMessage';
import {isRetryableFailure} from '../../utils/retry';
import ErrorNotice from './ErrorNotice';

interface FailureNoticeProps {
  failure: RequestFailure | undefined;
  onRetry: (() => void) | undefined;
}

/** Shows a command's failure, with Retry when repeating the command can succeed. */
export default function FailureNotice({
  failure,
  onRetry,
}: FailureNoticeProps): React.JSX.Element | null {
  if (!failure) return null;
  return (
    <ErrorNotice
      message={getFailureMessage(failure)}
      onRetry={isRetryableFailure(failure) ? onRetry : undefined}
    />
  );
}

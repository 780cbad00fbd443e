import {useEffect, useEffectEvent, useState} from 'react';
import {Image, type ImageProps} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {getBackoffDelayMs} from '../../utils/retry';

interface RemotePhotoProps extends Omit<ImageProps, 'source' | 'onError'> {
  uri: string;
}

interface RetryTimerProps {
  retryCount: number;
  onRetry: () => void;
}

const MAX_RETRY_COUNT = 10;

/** Mounted only after a failure, so that a photo that loads subscribes to nothing. */
function RetryTimer({retryCount, onRetry}: RetryTimerProps): null {
  const isOffline = useAppSelector(selectIsOffline);
  const handleTimeout = useEffectEvent(onRetry);
  useEffect(() => {
    if (isOffline) return undefined;
    const timer = setTimeout(() => handleTimeout(), getBackoffDelayMs(retryCount));
    return () => clearTimeout(timer);
  }, [isOffline, retryCount]);
  return null;
}

/** An image that loads again after a failure, with backoff and only while online. */
export default function RemotePhoto({uri, ...imageProps}: RemotePhotoProps): React.JSX.Element {
  const [attempt, setAttempt] = useState({uri, retryCount: 0, hasFailed: false});
  const {retryCount, hasFailed} = attempt.uri === uri ? attempt : {retryCount: 0, hasFailed: false};
  if (hasFailed && retryCount < MAX_RETRY_COUNT) {
    return (
      <RetryTimer
        retryCount={retryCount}
        onRetry={() => setAttempt({uri, retryCount: retryCount + 1, hasFailed: false})}
      />
    );
  }
  return (
    <Image
      // In a recycled row, iOS would show the previous photo until this one loads.
      key={uri}
      {...imageProps}
      source={{uri}}
      onError={() => setAttempt({uri, retryCount, hasFailed: true})}
    />
  );
}

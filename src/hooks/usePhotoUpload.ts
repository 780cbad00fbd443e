import {useId, useState} from 'react';
import type {LocalPhoto} from '../platform/PhotoGateway';
import {uploadPhoto} from '../store/photos/requests';
import {useCommand} from './useCommand';

interface PendingUpload {
  uri: string;
  fraction: number;
}

interface PhotoUpload {
  startUpload: (photo: LocalPhoto) => void;
  pendingUpload: PendingUpload | undefined;
}

/** Uploads a photo with progress. A failure shows a notice with Retry. */
export function usePhotoUpload(onUploaded: (url: string) => void): PhotoUpload {
  const upload = useCommand(uploadPhoto, {scope: useId()});
  const [progress, setProgress] = useState<PendingUpload>();

  function startUpload({uri}: LocalPhoto): void {
    const onProgress = (fraction: number): void => setProgress({uri, fraction});
    onProgress(0);
    upload.run({uri, onProgress}, {onSuccess: ({url}) => onUploaded(url)});
  }

  return {startUpload, pendingUpload: upload.isPending ? progress : undefined};
}

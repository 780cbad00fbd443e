import {useEffect, useId, useRef, useState} from 'react';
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

/**
 * Uploads a photo with progress, for the draft that `draftId` names. A failure shows a notice with
 * Retry, so an upload can outlive its form: it then calls the `onUploaded` of the render that
 * started it, with `isDraftOpen` false.
 */
export function usePhotoUpload(
  onUploaded: (url: string, isDraftOpen: boolean) => void,
  draftId?: string,
): PhotoUpload {
  const scope = `${useId()}${draftId}`;
  const upload = useCommand(uploadPhoto, {scope});
  const [progressByScope, setProgressByScope] = useState<Record<string, PendingUpload>>({});
  const openScope = useRef<string>(null);
  const latestUri = useRef<string>(null);

  useEffect(() => {
    openScope.current = scope;
    return () => void (openScope.current = null);
  }, [scope]);

  function startUpload({uri}: LocalPhoto): void {
    const onProgress = (fraction: number): void =>
      setProgressByScope(progress => ({...progress, [scope]: {uri, fraction}}));
    latestUri.current = uri;
    onProgress(0);
    upload.run(
      {uri, onProgress},
      {
        onSuccess: ({url}) =>
          latestUri.current === uri && onUploaded(url, openScope.current === scope),
      },
    );
  }

  return {startUpload, pendingUpload: upload.isPending ? progressByScope[scope] : undefined};
}

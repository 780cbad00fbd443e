import {useQuery} from '../../hooks/useQuery';
import {fetchStoredPhotoUri} from '../../store/sendQueue/requests';
import type {StoredPhoto} from '../../types/QueuedMessage';

export function useStoredPhotoUri(photo: StoredPhoto | null): string | null {
  return useQuery(fetchStoredPhotoUri, photo?.fileName ?? null).result ?? null;
}

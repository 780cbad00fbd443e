import type {UserSummary} from '@nowish/contract';
import type {Config} from '../../config';
import {getPublicMediaUrl} from '../media/urls';

export interface UserSummaryRow {
  id: string;
  displayName: string;
  photoMediaId: string | null;
}

export function serializeUserSummary(config: Config, row: UserSummaryRow): UserSummary {
  return {
    id: row.id,
    displayName: row.displayName,
    photoUrl: getPublicMediaUrl(config, row.photoMediaId),
  };
}

import type {Generated} from 'kysely';

/** `public` is an avatar or a cover. A `chat` photo is served only to attendees. */
export type MediaUsage = 'public' | 'chat';

interface MediaTable {
  id: Generated<string>;
  ownerId: string | null;
  width: number;
  height: number;
  /** Null until the upload is first referenced. */
  usage: MediaUsage | null;
  createdAt: Date;
}

export interface MediaTables {
  media: MediaTable;
}

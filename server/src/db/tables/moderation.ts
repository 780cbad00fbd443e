import type {ModerationLogEntry, ReportTargetType, SnapshotEntry} from '@nowish/contract';
import type {Generated, GeneratedAlways, JSONColumnType} from 'kysely';

interface BlocksTable {
  blockerId: string;
  blockedId: string;
  createdAt: Date;
}

export interface StoredSnapshotEntry extends Omit<SnapshotEntry, 'photoUrl'> {
  photoMediaId: string | null;
}

interface ReportsTable {
  id: Generated<string>;
  reporterId: string | null;
  targetType: ReportTargetType;
  targetId: string;
  targetUserId: string | null;
  reason: string;
  snapshot: JSONColumnType<StoredSnapshotEntry[]>;
  /** The photos of `snapshot`. They are retained, and served to moderators. */
  mediaIds: Generated<string[]>;
  createdAt: Date;
  resolvedAt: Date | null;
}

interface ModerationLogTable {
  id: Generated<string>;
  sequenceNumber: GeneratedAlways<number>;
  action: ModerationLogEntry['action'];
  moderatorId: string | null;
  targetType: ReportTargetType;
  targetUserId: string | null;
  createdAt: Date;
}

export interface ModerationTables {
  blocks: BlocksTable;
  reports: ReportsTable;
  moderationLog: ModerationLogTable;
}

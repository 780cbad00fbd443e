import type {ModerationLogEntry, ReportTargetType, SnapshotEntry} from '@nowish/contract';
import type {Generated, JSONColumnType} from 'kysely';

interface BlocksTable {
  blockerId: string;
  blockedId: string;
  createdAt: Date;
}

interface ReportsTable {
  id: Generated<string>;
  reporterId: string | null;
  targetType: ReportTargetType;
  targetId: string;
  targetUserId: string | null;
  reason: string;
  snapshot: JSONColumnType<SnapshotEntry[]>;
  createdAt: Date;
  resolvedAt: Date | null;
}

interface ModerationLogTable {
  id: Generated<string>;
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

import type {
  EvidenceCounts,
  EvidenceEntry,
  EvidenceSourceType,
  ModerationLogEntry,
  ReportTargetType,
} from '@nowish/contract';
import type {Generated, GeneratedAlways} from 'kysely';

interface UserBlocksTable {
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
  reasons: string[];
  /** The photos of the evidence. They are retained, and served to moderators. */
  mediaIds: Generated<string[]>;
  createdAt: Date;
  mailedAt: Date | null;
  resolvedAt: Date | null;
}

interface ReportEvidenceTable {
  id: GeneratedAlways<number>;
  reportId: string;
  sourceType: EvidenceSourceType;
  /** For a join note, the id of its plan. Null if the original no longer exists. */
  sourceId: string | null;
  contentType: EvidenceEntry['contentType'];
  text: string | null;
  photoMediaId: string | null;
  createdAt: Date | null;
}

interface ModerationLogTable {
  id: Generated<string>;
  sequenceNumber: GeneratedAlways<number>;
  action: ModerationLogEntry['action'];
  moderatorId: string | null;
  targetType: ReportTargetType;
  targetUserId: string | null;
  reportId: string | null;
  removedCounts: Generated<EvidenceCounts>;
  createdAt: Date;
}

export interface ModerationTables {
  userBlocks: UserBlocksTable;
  reports: ReportsTable;
  reportEvidence: ReportEvidenceTable;
  moderationLog: ModerationLogTable;
}

import type {AccountTables} from './accounts';
import type {ChatTables} from './chat';
import type {GroupTables} from './groups';
import type {MediaTables} from './media';
import type {ModerationTables} from './moderation';
import type {NotificationTables} from './notifications';
import type {PeopleTables} from './people';
import type {PlaceTables} from './places';
import type {PlanTables} from './plans';

/** Kysely maps these camelCase names to the snake_case names in PostgreSQL. */
export interface Tables
  extends
    PlaceTables,
    AccountTables,
    MediaTables,
    PlanTables,
    GroupTables,
    ChatTables,
    NotificationTables,
    PeopleTables,
    ModerationTables {}

import type {Generated, GeneratedAlways} from 'kysely';

interface GroupsTable {
  id: Generated<string>;
  name: string;
  ownerId: string;
  clientId: string;
  /** The plan whose attendees may join during the offer period. */
  sourcePlanId: string | null;
  version: Generated<number>;
  createdAt: Date;
}

interface GroupMembersTable {
  groupId: string;
  userId: string;
  joinOrder: GeneratedAlways<number>;
  isMuted: Generated<boolean>;
  joinedAt: Date;
}

/** Former members who cannot return. */
interface GroupRemovalsTable {
  groupId: string;
  userId: string;
  /** The owner whose block caused the removal. Deleting that block lifts it. */
  blockerId: string | null;
}

/** Everyone who has left a group or was removed from it. They can still report it and its plans. */
interface GroupDeparturesTable {
  groupId: string;
  userId: string;
}

export interface GroupTables {
  groups: GroupsTable;
  groupMembers: GroupMembersTable;
  groupRemovals: GroupRemovalsTable;
  groupDepartures: GroupDeparturesTable;
}

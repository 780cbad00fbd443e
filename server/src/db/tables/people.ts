import type {GeneratedAlways} from 'kysely';
import type {NameSearchTerm} from '../../search/searchTerms';

interface UserSearchTermsTable extends NameSearchTerm {
  userId: string;
  isWholeName: GeneratedAlways<boolean>;
}

export interface PeopleTables {
  userSearchTerms: UserSearchTermsTable;
}

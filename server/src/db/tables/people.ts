import type {GeneratedAlways} from 'kysely';
import type {NameTerm} from '../../search/searchTerms';

interface UserSearchTermsTable extends NameTerm {
  userId: string;
  minQueryLength: number;
  isWholeName: GeneratedAlways<boolean>;
}

export interface PeopleTables {
  userSearchTerms: UserSearchTermsTable;
}

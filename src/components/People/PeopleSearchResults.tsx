import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import QueryStatus from '../shared/QueryStatus';
import SectionLabel from '../shared/SectionLabel';
import ShowMoreButton from '../shared/ShowMoreButton';
import PersonRow from './PersonRow';

interface PeopleSearchResultsProps {
  searchText: string;
}

const PAGE_SIZE = 20;

export default function PeopleSearchResults({
  searchText,
}: PeopleSearchResultsProps): React.JSX.Element {
  const {t} = useTranslation();
  const query = usePagedQuery(
    api.searchPeople,
    {q: searchText, limit: PAGE_SIZE},
    {isSearch: true},
  );
  return (
    <>
      <SectionLabel label={t('people.results')} />
      {query.result && (
        <ListGroup role="group" aria-label={t('people.results')}>
          {query.items.map(person => (
            <PersonRow key={person.id} person={person} searchText={searchText} />
          ))}
          {query.items.length === 0 && (
            <ListRow
              icon={faMagnifyingGlass}
              title={t('people.noResultsTitle')}
              subtitle={t('people.noResultsMessage')}
            />
          )}
        </ListGroup>
      )}
      <QueryStatus query={query} rowCount={2} />
      <ShowMoreButton query={query} />
    </>
  );
}

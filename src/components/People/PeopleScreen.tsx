import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {LIMITS, peopleSearchQuerySchema} from '@nowish/contract';
import {StyleSheet} from 'react-native';
import {useScreenState} from '../../hooks/useScreenState';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {selectSearchArea} from '../../store/explore/selectors';
import {CATEGORY_EMOJI, SPACING} from '../../theme';
import MissingSearchArea from '../Explore/MissingSearchArea';
import AppText from '../shared/AppText';
import EmptyState from '../shared/EmptyState';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import SearchField from '../shared/SearchField';
import SectionLabel from '../shared/SectionLabel';
import StackHeader from '../shared/StackHeader';
import PeopleSearchResults from './PeopleSearchResults';
import PersonRow from './PersonRow';
import {useLiveNearbyPeople} from './useNearbyPeople';

export default function PeopleScreen({navigation}: ScreenProps<'People'>): React.JSX.Element {
  const {t} = useTranslation();
  const [inputText, setInputText] = useScreenState('searchText', '');
  const searchText = peopleSearchQuerySchema.shape.q.safeParse(inputText).data;
  const nearbyQuery = useLiveNearbyPeople();
  const hasSearchArea = useAppSelector(state => selectSearchArea(state) !== null);
  return (
    <Screen header={<StackHeader title={t('people.title')} />}>
      <SearchField
        label={t('people.searchLabel')}
        value={inputText}
        hint={inputText !== '' && searchText === undefined ? t('people.queryHint') : undefined}
        maxLength={LIMITS.peopleQuery.max}
        onChangeText={setInputText}
        style={styles.search}
      />
      <PagedList
        query={nearbyQuery}
        header={
          <>
            {searchText !== undefined && <PeopleSearchResults searchText={searchText} />}
            <SectionLabel
              label={t('people.nearby')}
              trailing={<AppText variant="caption">{t('people.nearbyHint')}</AppText>}
            />
          </>
        }
        // Results are in the header, so a search remounts the list at its top.
        key={searchText === undefined ? 'nearby' : 'search'}
        emptyState={
          !hasSearchArea ? (
            <MissingSearchArea />
          ) : (
            <EmptyState
              icon={faUserGroup}
              title={t('people.nearbyEmptyTitle')}
              message={t('people.nearbyEmptyMessage')}
              action={{
                label: t('explore.postPlan'),
                icon: faPlus,
                onPress: () => navigation.navigate('PlanForm'),
              }}
            />
          )
        }
        renderItem={person => (
          <PersonRow
            person={person}
            subtitle={`${CATEGORY_EMOJI[person.planCategory]} ${person.planPitch}`}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs},
});

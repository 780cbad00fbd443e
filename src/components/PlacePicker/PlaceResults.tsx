import {faMapPin} from '@fortawesome/free-solid-svg-icons/faMapPin';
import type {Coordinates, Place} from '@nowish/contract';
import {ScrollView, StyleSheet} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useQuery} from '../../hooks/useQuery';
import {useTranslation} from '../../hooks/useTranslation';
import {truncatePlaceName} from '../../store/planForm/placeRules';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import ErrorNotice from '../shared/ErrorNotice';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import PlaceholderRows from '../shared/PlaceholderRows';
import {PLACE_TYPE_ICONS} from './placeTypeIcons';

interface PlaceResultsProps {
  query: string;
  center: Coordinates;
  onSelect: (place: Place) => void;
  onUseName: () => void;
}

const RESULT_COUNT = 12;

export default function PlaceResults({
  query,
  center: {lat, lng},
  onSelect,
  onUseName,
}: PlaceResultsProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {result, isLoading, failure, refetch} = useQuery(
    api.searchPlaces,
    {lat, lng, q: truncatePlaceName(query), limit: RESULT_COUNT},
    {isSearch: true},
  );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}>
      {isLoading && <PlaceholderRows rowCount={3} />}
      {failure && (
        <ErrorNotice message={failure.message} onRetry={refetch} style={styles.message} />
      )}
      {result?.items.length === 0 && (
        <AppText color="secondary" style={styles.message}>
          {t('placePicker.noResults')}
        </AppText>
      )}
      <ListGroup>
        {result?.items.map(place => (
          <ListRow
            key={place.id}
            icon={PLACE_TYPE_ICONS[place.placeType]}
            title={place.name}
            subtitle={[t(`placeType.${place.placeType}`), place.address, place.areaName]
              .filter(Boolean)
              .join(' · ')}
            value={formatter.formatDistance(place.distanceKm)}
            hasChevron={false}
            onPress={() => onSelect(place)}
          />
        ))}
        <ListRow
          icon={faMapPin}
          title={t('placePicker.useName')}
          titleColor="accentText"
          subtitle={query}
          onPress={onUseName}
        />
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {marginTop: SPACING.md},
  message: {marginHorizontal: SPACING.gutter, marginBottom: SPACING.md},
});

import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {getDistanceKm, normalizeText, type Coordinates, type PastedPlace} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useTranslation} from '../../hooks/useTranslation';
import {truncatePlaceName} from '../../store/planForm/placeRules';
import {SPACING} from '../../theme';
import type {PlaceChoice} from '../../types/PlanFormValues';
import ErrorNotice from '../shared/ErrorNotice';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';

interface PastedPlaceResultProps {
  pastedPlace: Exclude<PastedPlace, {status: 'named'}>;
  center: Coordinates;
  onSelect: (place: PlaceChoice) => void;
}

// About 1 m.
const COORDINATE_DECIMAL_COUNT = 5;

export default function PastedPlaceResult({
  pastedPlace,
  center,
  onSelect,
}: PastedPlaceResultProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  if (pastedPlace.status !== 'located')
    return (
      <ErrorNotice
        message={t(`placePicker.pasteError.${pastedPlace.status}`)}
        style={styles.message}
      />
    );

  const {lat, lng} = pastedPlace;
  const name = truncatePlaceName(normalizeText(pastedPlace.name ?? '')) || null;
  return (
    <View style={styles.list}>
      <ListGroup>
        <ListRow
          icon={faLocationDot}
          title={name ?? t('placePicker.pastedPoint')}
          subtitle={[lat, lng].map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(', ')}
          value={formatter.formatDistance(getDistanceKm(center, pastedPlace))}
          hasChevron={false}
          onPress={() => onSelect({lat, lng, name, isApproximate: false})}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {marginTop: SPACING.md},
  message: {marginHorizontal: SPACING.gutter, marginTop: SPACING.md},
});

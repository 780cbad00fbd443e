import {
  normalizeText,
  parsePastedPlace,
  type Coordinates,
  type Place,
  type PlaceType,
} from '@nowish/contract';
import {useRef} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useNearbyVenues} from '../../hooks/useNearbyVenues';
import {usePlaceDescription} from '../../hooks/usePlaceDescription';
import {useScreenState} from '../../hooks/useScreenState';
import {useTranslation} from '../../hooks/useTranslation';
import {
  createApproximatePlace,
  createVenuePlace,
  isSamePoint,
} from '../../store/planForm/placeRules';
import {
  MaxFontScaleContext,
  PINNED_MAX_FONT_SCALE,
  SIZES,
  SPACING,
  useThemedStyles,
  type Theme,
} from '../../theme';
import type {PlaceChoice} from '../../types/PlanFormValues';
import OfflineBanner from '../AppShell/OfflineBanner';
import VenueChips from '../PlanForm/VenueChips';
import DiscardGuard from '../shared/DiscardGuard';
import Screen from '../shared/Screen';
import ScreenHeader from '../shared/ScreenHeader';
import SearchField from '../shared/SearchField';
import PastedPlaceResult from './PastedPlaceResult';
import PickerMap, {type PickerMapHandle} from './PickerMap';
import PlacePanel from './PlacePanel';
import PlaceResults from './PlaceResults';
import {usePinSelection} from './usePinSelection';

interface PlacePickerProps {
  /** Null starts from a view of the world. */
  initialPlace: PlaceChoice | null;
  /** A meeting point must be exact. */
  isMeetingPoint: boolean;
  isSaving: boolean;
  /** The place is stored, so closing discards nothing. */
  isSaved: boolean;
  onConfirm: (place: PlaceChoice) => void;
  onBack: () => void;
}

/** In a shorter window, the venue chips and the full panel would cover the pin. */
const MIN_REGULAR_HEIGHT = 720;
const WORLD_CENTER = createApproximatePlace({lat: 0, lng: 0});
/** Choosing one of these moves the map, and the host then places the pin. */
const AREA_TYPES: PlaceType[] = ['town', 'neighbourhood', 'street'];

export default function PlacePicker({
  initialPlace,
  isMeetingPoint,
  isSaving,
  isSaved,
  onConfirm,
  onBack,
}: PlacePickerProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const mapRef = useRef<PickerMapHandle>(null);
  const [searchText, setSearchText] = useScreenState('searchText', '');
  const {place, hasTypedName, isPlacementRequired, ...pin} = usePinSelection(
    initialPlace ?? WORLD_CENTER,
  );
  const {placeName} = usePlaceDescription(place);
  const {venues} = useNearbyVenues(place);
  const query = normalizeText(searchText);
  const isSearching = query !== '';
  const search = parsePastedPlace(query) ?? {status: 'named', name: query};

  function closeSearch(): void {
    setSearchText('');
    Keyboard.dismiss();
  }

  function showPoint(point: Coordinates): void {
    mapRef.current?.showPoint(point);
  }

  function selectPlace(choice: PlaceChoice): void {
    closeSearch();
    pin.selectPlace(choice);
    if (choice.isApproximate) mapRef.current?.showArea(choice);
    else showPoint(choice);
  }

  function selectResult(result: Place): void {
    const isArea = AREA_TYPES.includes(result.placeType);
    selectPlace(isArea ? createApproximatePlace(result) : createVenuePlace(result));
  }

  return (
    <Screen
      surface="card"
      header={
        <ScreenHeader
          variant="compact"
          title={t(isMeetingPoint ? 'placePicker.meetingPointTitle' : 'placePicker.title')}
          onBack={onBack}
        />
      }>
      <OfflineBanner />
      <View style={styles.mapArea}>
        <PickerMap
          ref={mapRef}
          initialCenter={initialPlace}
          place={place}
          pinLabel={
            place.isApproximate || isPlacementRequired ? t('placePicker.dragHint') : placeName
          }
          venues={venues}
          isCovered={isSearching}
          onDrag={center => pin.movePin(center, false)}
          onPressPoint={point => showPoint(pin.movePin(point, false))}
          onPressVenue={selectResult}
          onRecenter={position => showPoint(pin.movePin(position, !isMeetingPoint))}
        />
        <View style={[styles.overlay, isSearching && styles.searchingOverlay]}>
          <View style={styles.searchControls}>
            <SearchField
              isOverlay
              label={t('placePicker.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            {!isSearching && !isCompact && venues.length > 0 && (
              <VenueChips venues={venues} selectedPoint={place} onSelect={selectResult} />
            )}
          </View>
          {search.status !== 'named' && (
            <PastedPlaceResult pastedPlace={search} center={place} onSelect={selectPlace} />
          )}
          {isSearching && search.status === 'named' && (
            <PlaceResults
              query={search.name}
              center={place}
              onSelect={selectResult}
              onUseName={() => {
                closeSearch();
                pin.requirePlacement(search.name);
              }}
            />
          )}
        </View>
      </View>
      {!isSearching && (
        <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
          <PlacePanel
            name={placeName}
            isApproximate={place.isApproximate}
            isPlacementRequired={isPlacementRequired}
            isMeetingPoint={isMeetingPoint}
            isCompact={isCompact}
            isSaving={isSaving}
            isConfirmDisabled={
              isPlacementRequired ||
              isSamePoint(place, WORLD_CENTER) ||
              (isMeetingPoint && place.isApproximate)
            }
            onRename={pin.renamePlace}
            onApproximateChange={isApproximate => showPoint(pin.setApproximate(isApproximate))}
            onConfirm={() => onConfirm(place)}
          />
        </MaxFontScaleContext>
      )}
      <DiscardGuard hasUnsavedChanges={hasTypedName && !isSaved} />
    </Screen>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    // The search field stays visible while the keyboard takes the rest of the map's height.
    mapArea: {flex: 1, minHeight: SIZES.control + 2 * SPACING.md, overflow: 'hidden'},
    overlay: {flex: 1, pointerEvents: 'box-none'},
    searchingOverlay: {backgroundColor: colors.card, pointerEvents: 'auto'},
    searchControls: {gap: 2, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md},
  });

import {getDistanceKm, type Coordinates} from '@nowish/contract';
import {useState} from 'react';
import type {PlaceChoice} from '../../types/PlanFormValues';

interface PinSelection {
  place: PlaceChoice;
  hasTypedName: boolean;
  /** Replaces the pin and its name. */
  selectPlace: (place: PlaceChoice) => void;
  movePin: (point: Coordinates, isApproximate: boolean) => void;
  renamePlace: (name: string) => void;
}

/** The name of a venue still describes a pin that was moved this far, such as to its entrance. */
const NAME_RADIUS_KM = 0.1;

export function usePinSelection(initialPlace: PlaceChoice): PinSelection {
  const [place, setPlace] = useState(initialPlace);
  // The point that the name belongs to. Null for a typed name, which follows the pin anywhere.
  const [namedPoint, setNamedPoint] = useState<Coordinates | null>(initialPlace);
  return {
    place,
    hasTypedName: namedPoint === null && Boolean(place.name) && place.name !== initialPlace.name,
    selectPlace(selectedPlace) {
      setPlace(selectedPlace);
      setNamedPoint(selectedPlace);
    },
    movePin({lat, lng}, isApproximate) {
      const isNameRetained =
        !namedPoint || (!isApproximate && getDistanceKm(namedPoint, {lat, lng}) <= NAME_RADIUS_KM);
      setPlace({lat, lng, isApproximate, name: isNameRetained ? place.name : null});
    },
    renamePlace(name) {
      // The end of a map movement may have queued a new pin that is not rendered yet.
      setPlace(currentPlace => ({...currentPlace, name}));
      setNamedPoint(null);
    },
  };
}

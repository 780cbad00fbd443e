import {getApproximatePin, type Coordinates} from '@nowish/contract';
import {useScreenState} from '../../hooks/useScreenState';
import type {PlaceChoice} from '../../types/PlanFormValues';

/** Holds the exact point even while the pin is approximate, so that the switch can restore it. */
interface PinState extends PlaceChoice {
  isNameTyped: boolean;
  /** The name is that of a place which the search did not find, so the pin is not on it yet. */
  isPlacementRequired: boolean;
}

interface PinSelection {
  place: PlaceChoice;
  hasTypedName: boolean;
  isPlacementRequired: boolean;
  /** Replaces the pin and its name. Without a name of its own, `place` takes a typed one. */
  selectPlace: (place: PlaceChoice) => void;
  /** Retains the name, and returns the point to show. */
  movePin: (point: Coordinates, isApproximate: boolean) => Coordinates;
  /** Returns the point to show. */
  setApproximate: (isApproximate: boolean) => Coordinates;
  renamePlace: (name: string) => void;
  requirePlacement: (name: string) => void;
}

function getShownPoint({lat, lng}: Coordinates, isApproximate: boolean): Coordinates {
  return isApproximate ? getApproximatePin({lat, lng}) : {lat, lng};
}

export function usePinSelection(initialPlace: PlaceChoice): PinSelection {
  const [pin, setPin] = useScreenState<PinState>('pin', {
    ...initialPlace,
    isNameTyped: false,
    isPlacementRequired: false,
  });
  // The end of a map movement may have queued a new pin that is not rendered yet.
  const updatePin = (change: Partial<PinState>): void =>
    setPin(currentPin => ({...currentPin, ...change}));
  const {name, isApproximate, isNameTyped, isPlacementRequired} = pin;
  return {
    place: {...getShownPoint(pin, isApproximate), name, isApproximate},
    hasTypedName: isNameTyped && Boolean(name) && name !== initialPlace.name,
    isPlacementRequired,
    selectPlace(place) {
      const nameFields = place.name === null && isNameTyped ? {name} : {isNameTyped: false};
      // A town's centre is still not the typed place.
      updatePin({
        ...place,
        ...nameFields,
        isPlacementRequired: isPlacementRequired && place.isApproximate,
      });
    },
    movePin({lat, lng}, isNextApproximate) {
      updatePin({lat, lng, isApproximate: isNextApproximate, isPlacementRequired: false});
      return getShownPoint({lat, lng}, isNextApproximate);
    },
    setApproximate(isNextApproximate) {
      updatePin({isApproximate: isNextApproximate});
      return getShownPoint(pin, isNextApproximate);
    },
    renamePlace: typedName => updatePin({name: typedName, isNameTyped: true}),
    requirePlacement: typedName =>
      updatePin({name: typedName, isNameTyped: true, isPlacementRequired: true}),
  };
}

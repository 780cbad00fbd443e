import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Returns whether a row of controls should drop its decoration, given the window width and the text size. */
export function useIsNarrowWindow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

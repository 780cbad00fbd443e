import {faLocationCrosshairs} from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import {memo, useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {viewportReset} from '../../store/explore/slice';
import {SIZES, SPACING} from '../../theme';
import IconButton from '../shared/IconButton';
import CreatePlanButton from './CreatePlanButton';
import {useSlideConfig} from './useSlideConfig';

interface MapControlsProps {
  /** The height of the card that the buttons rise above. */
  bottomInset: number;
  mapHeight: number;
}

/** With less height above the card, the buttons sit side by side. */
const MIN_STACKED_HEIGHT = 190;

export default memo(function MapControls({
  bottomInset,
  mapHeight,
}: MapControlsProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const slideConfig = useSlideConfig();
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(translateY, {...slideConfig, toValue: -bottomInset}).start();
  }, [bottomInset, slideConfig, translateY]);

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, {transform: [{translateY}]}]}>
      <IconButton
        icon={faLocationCrosshairs}
        variant="overlay"
        label={t('map.recenter')}
        onPress={() => dispatch(viewportReset())}
        style={
          mapHeight - bottomInset < MIN_STACKED_HEIGHT
            ? styles.adjacentButton
            : styles.stackedButton
        }
      />
      <CreatePlanButton />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  adjacentButton: {position: 'absolute', right: 88, bottom: 30},
  stackedButton: {
    position: 'absolute',
    right: 26,
    bottom: SPACING.lg + SIZES.floatingButton + SPACING.md,
  },
});

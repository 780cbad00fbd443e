import type {IconDefinition} from '@fortawesome/free-solid-svg-icons';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import {useTheme, type ColorName} from '../../theme';

export type {IconDefinition};

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Font Awesome's paths extend up to this many units above and below their box, which `Svg` clips. */
const PATH_OVERFLOW = 32;

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export default memo(function Icon({icon, size = 16, color = 'text'}: IconProps): React.JSX.Element {
  const {colors} = useTheme();
  const [width, height, , , path] = icon.icon;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 ${-PATH_OVERFLOW} ${width} ${height + 2 * PATH_OVERFLOW}`}
      style={styles.icon}>
      <Path d={String(path)} fill={colors[color]} />
    </Svg>
  );
});

// The defaults of a View, which an Svg lacks in a browser.
const styles = StyleSheet.create({icon: {position: 'relative', flexShrink: 0}});

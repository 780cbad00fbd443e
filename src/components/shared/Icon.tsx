import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {View} from 'react-native';
import {useTheme, type ColorName} from '../../theme';

export type {IconDefinition};

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export default memo(function Icon({icon, size = 16, color = 'text'}: IconProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
});

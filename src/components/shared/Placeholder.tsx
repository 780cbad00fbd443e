import {View, type DimensionValue} from 'react-native';
import {useTheme} from '../../theme';

interface PlaceholderProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One block of a loading layout. `PlaceholderGroup` animates it. */
export default function Placeholder({
  width = '100%',
  height = 12,
  radius = height / 2,
}: PlaceholderProps): React.JSX.Element {
  const {colors} = useTheme();
  return <View style={{width, height, borderRadius: radius, backgroundColor: colors.border}} />;
}

import {View} from 'react-native';
import {SIZES, useTheme} from '../../theme';

export default function Divider(): React.JSX.Element {
  const {colors} = useTheme();
  return <View style={{height: SIZES.hairline, backgroundColor: colors.border}} />;
}

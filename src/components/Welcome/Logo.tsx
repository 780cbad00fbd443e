import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme';

const LOGO_SIZE = 44;

export default function Logo(): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.accent} />
      <Path
        fill={colors.white}
        d="M48 12a29 29 0 0 0-29 29c0 17.5 17.6 34.7 26.4 43a3.8 3.8 0 0 0 5.2 0C59.4 75.7 77 58.5 77 41a29 29 0 0 0-29-29Z"
      />
      <Circle cx={48} cy={41} r={21} fill={colors.accent} />
      <Path
        d="M48 28v13.5l9.5 6"
        fill="none"
        stroke={colors.white}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

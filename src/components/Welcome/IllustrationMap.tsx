import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme';
import {ILLUSTRATION_COLORS} from '../../theme/illustrationColors';

const STREET_OFFSETS = [
  -50, -22, 4, 34, 58, 88, 112, 144, 168, 198, 226, 250, 282, 306, 336, 364, 392,
];
const STREET_GRID_PATH = STREET_OFFSETS.map(
  offset => `M${offset} -80V440M-80 ${offset * 1.2}H440`,
).join('');
const MAIN_STREETS_PATH =
  'M96 -10C110 90 150 190 158 370M-10 236C70 222 150 232 232 262M232 -10C238 40 270 80 370 104';
const AVENUE_PATH = 'M-10 142C80 128 170 96 250 52S340 10 370 4';
const SHORE_PATH = 'M120 380C170 330 226 330 268 306S330 250 380 246V380Z';
const PARK_PATH =
  'M186 132Q226 104 268 108T322 146Q334 190 300 218T222 226Q186 214 180 178T186 132Z';
const PLAZA_PATH = 'M34 175h54v60H34ZM168 7h30v62h-30ZM4 342h54v60H4Z';
const TREE_POSITIONS = [
  [206, 146],
  [216, 136],
  [200, 196],
  [214, 208],
  [292, 200],
  [304, 186],
] as const;

/** A fictional street map that covers its parent. */
export default function IllustrationMap(): React.JSX.Element {
  const {colorScheme} = useTheme();
  const colors = ILLUSTRATION_COLORS[colorScheme];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 360 360"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}>
      <Rect width={360} height={360} fill={colors.land} />
      <G transform="rotate(-12 180 180)">
        <Path d={PLAZA_PATH} fill={colors.park} />
        <Path d={STREET_GRID_PATH} stroke={colors.street} strokeWidth={2.5} />
      </G>
      <Path d={MAIN_STREETS_PATH} fill="none" stroke={colors.street} strokeWidth={7} />
      <Path d={PARK_PATH} fill={colors.park} stroke={colors.street} strokeWidth={6} />
      <G transform="rotate(10 268 142)" stroke={colors.park} strokeWidth={1.5} fill={colors.pitch}>
        <Rect x={240} y={124} width={56} height={36} rx={6} />
        <Circle cx={268} cy={142} r={7} />
        <Path d="M268 124v36" />
      </G>
      {TREE_POSITIONS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={6} fill={colors.pitch} />
      ))}
      <Path d={SHORE_PATH} fill={colors.water} stroke={colors.avenue} strokeWidth={7} />
      <Path d={AVENUE_PATH} fill="none" stroke={colors.avenue} strokeWidth={9} />
    </Svg>
  );
}

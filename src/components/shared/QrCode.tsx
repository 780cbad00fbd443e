import createQrCode from 'qrcode-generator';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {LIGHT_COLORS} from '../../theme';

interface QrCodeProps {
  /** ASCII text. */
  value: string;
  label: string;
  size: number;
}

/** The margin, in modules, that ISO/IEC 18004 requires. */
const QUIET_ZONE = 4;

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export default memo(function QrCode({value, label, size}: QrCodeProps): React.JSX.Element {
  const code = createQrCode(0, 'M');
  code.addData(value);
  code.make();
  const indexes = Array.from({length: code.getModuleCount()}, (_, index) => index);
  const edge = indexes.length + 2 * QUIET_ZONE;
  const squares = indexes.flatMap(row =>
    indexes
      .filter(column => code.isDark(row, column))
      .map(column => `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`),
  );
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${edge} ${edge}`}>
        <Rect width={edge} height={edge} fill={LIGHT_COLORS.card} />
        <Path d={squares.join('')} fill={LIGHT_COLORS.text} />
      </Svg>
    </View>
  );
});

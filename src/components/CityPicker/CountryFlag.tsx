import {StyleSheet} from 'react-native';
import AppText from '../shared/AppText';

interface CountryFlagProps {
  countryCode: string;
}

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function getFlagEmoji(countryCode: string): string {
  const codePoints = Array.from(
    countryCode,
    letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
  );
  return String.fromCodePoint(...codePoints);
}

export default function CountryFlag({countryCode}: CountryFlagProps): React.JSX.Element {
  return (
    <AppText aria-hidden variant="heading" allowFontScaling={false} isCentered style={styles.flag}>
      {getFlagEmoji(countryCode)}
    </AppText>
  );
}

const styles = StyleSheet.create({flag: {minWidth: 32, letterSpacing: 0}});

import {faEarthAmericas} from '@fortawesome/free-solid-svg-icons/faEarthAmericas';
import {foldSearchText, type Country} from '@nowish/contract';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {selectDeviceLocale} from '../../store/device/selectors';
import {SPACING} from '../../theme';
import Divider from '../shared/Divider';
import EmptyState from '../shared/EmptyState';
import Screen from '../shared/Screen';
import ScreenHeader from '../shared/ScreenHeader';
import SearchField from '../shared/SearchField';
import CountryRow from './CountryRow';

interface CountryListProps {
  countries: Country[];
  selectedCode: string | undefined;
  onSelect: (countryCode: string) => void;
  onBack: () => void;
}

/** Matches the start of any word of the name, or the country code. */
function isCountryMatch({code, name}: Country, foldedQuery: string): boolean {
  return ` ${foldSearchText(`${name} ${code}`)}`.includes(` ${foldedQuery}`);
}

export default function CountryList({
  countries,
  selectedCode,
  onSelect,
  onBack,
}: CountryListProps): React.JSX.Element {
  const {t} = useTranslation();
  const deviceCode = useAppSelector(selectDeviceLocale).countryCode;
  const [query, setQuery] = useState('');
  const foldedQuery = foldSearchText(query);
  const matches = [
    ...countries.filter(({code}) => code === deviceCode),
    ...countries.filter(({code}) => code !== deviceCode),
  ].filter(country => isCountryMatch(country, foldedQuery));

  return (
    <Screen header={<ScreenHeader title={t('cityPicker.countriesTitle')} onBack={onBack} />}>
      <View style={styles.search}>
        <SearchField
          label={t('cityPicker.searchCountries')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <Divider />
      <FlashList
        data={matches}
        keyExtractor={({code}) => code}
        renderItem={({item}) => (
          <CountryRow country={item} isSelected={item.code === selectedCode} onSelect={onSelect} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon={faEarthAmericas} title={t('cityPicker.noCountries')} />
        }
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md},
});

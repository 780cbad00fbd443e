import {faEarthAmericas} from '@fortawesome/free-solid-svg-icons/faEarthAmericas';
import {foldSearchText, type Country} from '@nowish/contract';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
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

/** 0 for the code or a whole name, 1 for a word's start in the shown name, 2 in another, else -1. */
function getMatchRank({code, name, alternateNames}: Country, foldedQuery: string): number {
  const hasWordPrefix = (text: string): boolean =>
    ` ${foldSearchText(text)}`.includes(` ${foldedQuery}`);
  const compactQuery = foldedQuery.replace(/ /g, '');
  return [
    [code, name, ...alternateNames].some(
      text => foldSearchText(text).replace(/ /g, '') === compactQuery,
    ),
    hasWordPrefix(name),
    alternateNames.some(hasWordPrefix),
  ].indexOf(true);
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
  ]
    .map(country => ({country, rank: getMatchRank(country, foldedQuery)}))
    .filter(({rank}) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({country}) => country);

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

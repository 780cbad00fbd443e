import {faEarthAmericas} from '@fortawesome/free-solid-svg-icons/faEarthAmericas';
import {LIMITS} from '@nowish/contract';
import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useCommand} from '../../hooks/useCommand';
import {useQuery} from '../../hooks/useQuery';
import {useScreenState} from '../../hooks/useScreenState';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {viewportReset} from '../../store/explore/slice';
import {api} from '../../store/requests/api';
import {selectLastCity, selectSuggestedCountryCodes} from '../../store/location/selectors';
import {SPACING} from '../../theme';
import OfflineBanner from '../AppShell/OfflineBanner';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import QueryStatus from '../shared/QueryStatus';
import Screen from '../shared/Screen';
import ScreenHeader from '../shared/ScreenHeader';
import SearchField from '../shared/SearchField';
import SectionLabel from '../shared/SectionLabel';
import CityResults from './CityResults';
import CountryList from './CountryList';
import CountryRow from './CountryRow';
import DeviceLocationRow from './DeviceLocationRow';
import RecentCities from './RecentCities';

export default function CityPickerScreen({
  navigation,
}: ScreenProps<'CityPicker'>): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const lastCity = useAppSelector(selectLastCity);
  const suggestedCodes = useAppSelector(selectSuggestedCountryCodes);
  const countryQuery = useQuery(api.listCountries, undefined);
  const {run: saveCity, isPending: isSaving} = useCommand(api.updateCurrentUser, {scope: 'city'});
  const [countryCode, setCountryCode] = useState(lastCity?.countryCode ?? suggestedCodes[0]);
  const [isCountryListOpen, setIsCountryListOpen] = useState(false);
  const [query, setQuery] = useScreenState('query', '');
  const [submittedCityId, setSubmittedCityId] = useState<string | null>();

  const countries = countryQuery.result?.items ?? [];
  const country = countries.find(({code}) => code === countryCode);
  const listedCountries = [...new Set([...suggestedCodes, countryCode])].flatMap(
    listedCode => countries.find(({code}) => code === listedCode) ?? [],
  );
  const pendingCityId = isSaving ? submittedCityId : undefined;

  usePreventRemove(isCountryListOpen, () => setIsCountryListOpen(false));

  /** A null `cityId` selects the device's location. */
  const chooseCity = useCallback(
    (cityId: string | null) => {
      function handleCitySaved(): void {
        dispatch(viewportReset());
        if (navigation.isFocused()) navigation.goBack();
      }

      if (isSaving) return;
      Keyboard.dismiss();
      setSubmittedCityId(cityId);
      saveCity({cityId}, {onSuccess: handleCitySaved});
    },
    [dispatch, isSaving, navigation, saveCity],
  );

  function chooseCountry(code: string): void {
    setCountryCode(code);
    setIsCountryListOpen(false);
  }

  function renderCountries(): React.JSX.Element {
    if (!countryQuery.result) return <QueryStatus query={countryQuery} rowCount={2} />;
    return (
      <ListGroup>
        {listedCountries.map(item => (
          <CountryRow
            key={item.code}
            country={item}
            isSelected={item === country}
            onSelect={chooseCountry}
          />
        ))}
        <ListRow
          icon={faEarthAmericas}
          title={t('cityPicker.allCountries')}
          onPress={() => setIsCountryListOpen(true)}
        />
      </ListGroup>
    );
  }

  if (isCountryListOpen)
    return (
      <CountryList
        countries={countries}
        selectedCode={countryCode}
        onSelect={chooseCountry}
        onBack={() => setIsCountryListOpen(false)}
      />
    );

  return (
    <Screen
      isScrollable
      header={
        <>
          <ScreenHeader title={t('cityPicker.title')} onClose={() => navigation.goBack()} />
          <OfflineBanner />
        </>
      }>
      {/* During a search, the field moves to the top so that the keyboard covers no best match. */}
      {query === '' && (
        <>
          <DeviceLocationRow isSaving={pendingCityId === null} onLocated={() => chooseCity(null)} />
          <RecentCities pendingCityId={pendingCityId} onSelect={chooseCity} />
          <SectionLabel label={t('cityPicker.country')} />
          {renderCountries()}
        </>
      )}
      <SectionLabel
        label={country ? t('cityPicker.citiesIn', {country: country.name}) : t('cityPicker.cities')}
      />
      <View style={styles.search}>
        <SearchField
          label={t('cityPicker.searchCities')}
          value={query}
          maxLength={LIMITS.placeQuery.max}
          onChangeText={setQuery}
        />
      </View>
      <CityResults
        query={query.trim()}
        countryCode={countryCode}
        countries={countries}
        pendingCityId={pendingCityId}
        onSelect={chooseCity}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: SPACING.gutter, marginBottom: SPACING.md},
});

import {faCity} from '@fortawesome/free-solid-svg-icons/faCity';
import type {City, Country} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {selectChosenCity} from '../../store/location/selectors';
import Icon from '../shared/Icon';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import Spinner from '../shared/Spinner';
import CountryFlag from './CountryFlag';

export interface CitySelection {
  /** The city that is being saved. */
  pendingCityId: string | null | undefined;
  onSelect: (cityId: string) => void;
}

interface CityRowsProps extends CitySelection {
  cities: readonly City[];
  /** When given, each row shows its country. */
  countries?: readonly Country[];
}

export default function CityRows({
  cities,
  countries,
  pendingCityId,
  onSelect,
}: CityRowsProps): React.JSX.Element {
  const {t} = useTranslation();
  const chosenCityId = useAppSelector(selectChosenCity)?.id;

  function formatRegion({regionName: region, countryCode}: City): string | undefined {
    const country = countries?.find(({code}) => code === countryCode)?.name;
    return region && country
      ? t('cityPicker.regionAndCountry', {region, country})
      : (region ?? country);
  }

  function renderSymbol({id, countryCode}: City): React.JSX.Element {
    if (countries) return <CountryFlag countryCode={countryCode} />;
    return (
      <View style={styles.icon}>
        <Icon icon={faCity} size={18} color={id === chosenCityId ? 'accentText' : 'secondary'} />
      </View>
    );
  }

  return (
    <ListGroup>
      {cities.map(city => (
        <ListRow
          key={city.id}
          leading={renderSymbol(city)}
          title={city.name}
          subtitle={formatRegion(city)}
          isSelected={city.id === chosenCityId}
          aria-busy={city.id === pendingCityId}
          trailing={city.id === pendingCityId && <Spinner />}
          onPress={() => onSelect(city.id)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({icon: {width: 32, alignItems: 'center'}});

import {faCity} from '@fortawesome/free-solid-svg-icons/faCity';
import type {City, Country} from '@nowish/contract';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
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

interface CityRowProps extends Pick<CityRowsProps, 'countries' | 'onSelect'> {
  city: City;
  isPending: boolean;
}

const CityRow = memo(function CityRow({
  city: {id, name, regionName: region, countryCode},
  countries,
  isPending,
  onSelect,
}: CityRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const isChosen = useAppSelector(state => selectChosenCity(state)?.id === id);
  const country = countries?.find(({code}) => code === countryCode)?.name;

  function renderSymbol(): React.JSX.Element {
    if (countries) return <CountryFlag countryCode={countryCode} />;
    return (
      <View style={styles.icon}>
        <Icon icon={faCity} size={18} color={isChosen ? 'accentText' : 'secondary'} />
      </View>
    );
  }

  return (
    <ListRow
      leading={renderSymbol()}
      title={name}
      subtitle={
        region && country
          ? t('cityPicker.regionAndCountry', {region, country})
          : (region ?? country)
      }
      isSelected={isChosen}
      aria-busy={isPending}
      trailing={isPending && <Spinner />}
      onPress={() => onSelect(id)}
    />
  );
});

export default function CityRows({
  cities,
  pendingCityId,
  ...rowProps
}: CityRowsProps): React.JSX.Element {
  return (
    <ListGroup>
      {cities.map(city => (
        <CityRow key={city.id} {...rowProps} city={city} isPending={city.id === pendingCityId} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({icon: {width: 32, alignItems: 'center'}});

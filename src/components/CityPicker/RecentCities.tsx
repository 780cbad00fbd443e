import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectChosenCity, selectRecentCities} from '../../store/location/selectors';
import {SPACING} from '../../theme';
import Chip from '../shared/Chip';
import SectionLabel from '../shared/SectionLabel';
import Spinner from '../shared/Spinner';
import type {CitySelection} from './CityRows';
import {getFlagEmoji} from './CountryFlag';

export default function RecentCities({
  pendingCityId,
  onSelect,
}: CitySelection): React.JSX.Element | null {
  const {t} = useTranslation();
  const cities = useAppSelector(selectRecentCities);
  const chosenCityId = useAppSelector(selectChosenCity)?.id;

  if (cities.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('cityPicker.recent')} />
      <View role="radiogroup" aria-label={t('cityPicker.recent')} style={styles.chips}>
        {cities.map(({id, name, countryCode}) => (
          <Chip
            key={id}
            label={name}
            emoji={getFlagEmoji(countryCode)}
            isSelected={id === chosenCityId}
            onPress={() => onSelect(id)}
            style={styles.chip}
          />
        ))}
        {cities.some(({id}) => id === pendingCityId) && <Spinner />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginHorizontal: SPACING.gutter,
    marginVertical: -SPACING.xs,
  },
  chip: {maxWidth: '100%'},
});

import {faCity} from '@fortawesome/free-solid-svg-icons/faCity';
import type {Country} from '@nowish/contract';
import {StyleSheet} from 'react-native';
import {useQuery} from '../../hooks/useQuery';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import EmptyState from '../shared/EmptyState';
import ErrorNotice from '../shared/ErrorNotice';
import PlaceholderRows from '../shared/PlaceholderRows';
import SectionLabel from '../shared/SectionLabel';
import CityRows, {type CitySelection} from './CityRows';

interface CityResultsProps extends CitySelection {
  /** Trimmed. When empty, the largest cities are listed. */
  query: string;
  countryCode: string | undefined;
  countries: readonly Country[];
}

const DOMESTIC_RESULT_COUNT = 30;
const WORLDWIDE_RESULT_COUNT = 10;

/** Lists the matches in a country, then those elsewhere, so that a traveller can skip choosing one. */
export default function CityResults({
  query,
  countryCode,
  countries,
  ...selection
}: CityResultsProps): React.JSX.Element {
  const {t} = useTranslation();
  const domesticQuery = useQuery(
    api.searchCities,
    {q: query || undefined, countryCode, limit: DOMESTIC_RESULT_COUNT},
    {isSearch: true},
  );
  const worldwideQuery = useQuery(
    api.searchCities,
    query && countryCode ? {q: query, limit: WORLDWIDE_RESULT_COUNT} : null,
    {isSearch: true},
  );
  // A corrected typo in this country does not come before the name as typed in another.
  const hasCloserForeignMatch =
    (domesticQuery.result?.correctionRank ?? 0) >
    (worldwideQuery.result?.correctionRank ?? Infinity);
  const domesticCities = hasCloserForeignMatch ? [] : (domesticQuery.result?.items ?? []);
  const foreignCities =
    worldwideQuery.result?.items.filter(city => city.countryCode !== countryCode) ?? [];

  if (domesticCities.length + foreignCities.length === 0) {
    const failure = domesticQuery.failure ?? worldwideQuery.failure;
    if (domesticQuery.isFetching || worldwideQuery.isFetching) return <PlaceholderRows />;
    if (!failure)
      return (
        <EmptyState
          icon={faCity}
          title={t('cityPicker.noCities')}
          message={t('cityPicker.noCitiesHint')}
        />
      );
    return (
      <ErrorNotice
        message={failure.message}
        onRetry={() => [domesticQuery, worldwideQuery].forEach(({refetch}) => refetch())}
        style={styles.error}
      />
    );
  }

  return (
    <>
      {domesticCities.length > 0 && (
        <CityRows
          {...selection}
          cities={domesticCities}
          countries={countryCode ? undefined : countries}
        />
      )}
      {foreignCities.length > 0 && (
        <>
          <SectionLabel label={t('cityPicker.otherCountries')} />
          <CityRows {...selection} cities={foreignCities} countries={countries} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({error: {marginHorizontal: SPACING.gutter}});

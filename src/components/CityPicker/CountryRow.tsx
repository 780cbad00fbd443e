import type {Country} from '@nowish/contract';
import ListRow from '../shared/ListRow';
import CountryFlag from './CountryFlag';

interface CountryRowProps {
  country: Country;
  isSelected: boolean;
  onSelect: (countryCode: string) => void;
}

export default function CountryRow({
  country,
  isSelected,
  onSelect,
}: CountryRowProps): React.JSX.Element {
  return (
    <ListRow
      leading={<CountryFlag countryCode={country.code} />}
      title={country.name}
      isSelected={isSelected}
      onPress={() => onSelect(country.code)}
    />
  );
}

import {useSheet} from '../../hooks/useSheet';
import type {IconDefinition} from '../shared/Icon';
import ListRow from '../shared/ListRow';
import OptionsSheet from '../shared/OptionsSheet';

interface ChoiceRowProps<Value> {
  icon: IconDefinition;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export default function ChoiceRow<Value>({
  icon,
  title,
  values,
  selectedValue,
  getLabel,
  onChange,
}: ChoiceRowProps<Value>): React.JSX.Element {
  const sheet = useSheet();
  return (
    <>
      <ListRow icon={icon} title={title} value={getLabel(selectedValue)} onPress={sheet.open} />
      <OptionsSheet
        {...sheet.props}
        title={title}
        options={values.map(value => ({
          label: getLabel(value),
          isSelected: value === selectedValue,
          onSelect: () => onChange(value),
        }))}
      />
    </>
  );
}

import type React from 'react';

interface SelectRowProps<Value> {
  label: string;
  /** JSON values by label. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export default function SelectRow<Value>({
  label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): React.JSX.Element {
  const optionLabels = Object.keys(options);
  return (
    <label className="row">
      {label}
      <select
        value={optionLabels.find(name => JSON.stringify(options[name]) === JSON.stringify(value))}
        onChange={event => onChange(options[event.target.value] as Value)}>
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

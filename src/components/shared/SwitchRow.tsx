import ListRow, {type ListRowProps} from './ListRow';
import SwitchIndicator from './SwitchIndicator';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export default function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): React.JSX.Element {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from '../../hooks/useTranslation';
import Chip from '../shared/Chip';

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

export default function RemovableChip({label, onRemove}: RemovableChipProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Chip
      label={label}
      aria-label={t('filters.remove', {filter: label})}
      variant="accentOutlined"
      trailingIcon={faXmark}
      onPress={onRemove}
    />
  );
}

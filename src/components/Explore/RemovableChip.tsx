import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import Chip from '../shared/Chip';
import {useOptimisticPress} from '../shared/useOptimisticPress';

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

export default function RemovableChip({
  label,
  onRemove,
}: RemovableChipProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const [isRemoved, handlePress] = useOptimisticPress(false);
  if (isRemoved) return null;
  return (
    <Chip
      label={label}
      aria-label={t('filters.remove', {filter: label})}
      variant="accentOutlined"
      trailingIcon={faXmark}
      onPress={() => handlePress(true, onRemove)}
    />
  );
}

import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useTranslation} from 'react-i18next';
import {useSheet} from '../../hooks/useSheet';
import Chip from '../shared/Chip';
import {useOptimisticPress} from '../shared/useOptimisticPress';
import FilterSheet from './FilterSheet';

/** Opens the filter sheet, and is highlighted from the press until the sheet closes. */
export default function FiltersChip(): React.JSX.Element {
  const {t} = useTranslation();
  const sheet = useSheet();
  const [isExpanded, handlePress] = useOptimisticPress(sheet.props.isVisible);
  return (
    <>
      <Chip
        label={t('filters.title')}
        icon={faSliders}
        variant={isExpanded ? 'accentOutlined' : 'outlined'}
        onPress={() => handlePress(true, sheet.open)}
      />
      <FilterSheet {...sheet.props} />
    </>
  );
}

import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import {MaxFontScaleContext, PINNED_MAX_FONT_SCALE} from '../../theme';
import Chip from '../shared/Chip';
import FilterSheet from './FilterSheet';

export default function FiltersChip(): React.JSX.Element {
  const {t} = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
        <Chip label={t('filters.title')} icon={faSliders} onPress={sheet.open} />
      </MaxFontScaleContext>
      <FilterSheet {...sheet.props} />
    </>
  );
}

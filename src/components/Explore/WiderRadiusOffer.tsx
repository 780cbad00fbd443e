import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectWiderPins} from '../../store/explore/resultSelectors';
import {selectSearchArea} from '../../store/explore/selectors';
import {filtersChanged} from '../../store/explore/slice';
import Button from '../shared/Button';
import {findRadiusOffer} from './radiusOptions';

/** Empty unless a wider radius has plans. */
export default function WiderRadiusOffer(): React.JSX.Element | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const area = useAppSelector(selectSearchArea);
  const widerPins = useAppSelector(selectWiderPins);
  const offer = area && findRadiusOffer(widerPins, area, formatter.usesMiles);

  if (!offer) return null;
  return (
    <Button
      label={t('explore.widerRadius', {
        count: offer.planCount,
        radius: formatter.formatDistance(offer.radiusKm, 0),
      })}
      variant="text"
      trailingIcon={faArrowRight}
      onPress={() => dispatch(filtersChanged({radiusKm: offer.radiusKm}))}
    />
  );
}

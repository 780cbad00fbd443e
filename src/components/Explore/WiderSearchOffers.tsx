import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectFilters, selectSearchArea} from '../../store/explore/selectors';
import {filtersChanged} from '../../store/explore/slice';
import Button from '../shared/Button';
import {findRadiusOffer} from './radiusOptions';

/** The ways out of an empty result: the nearest radius that has plans, and removing the filters. */
export default function WiderSearchOffers(): React.JSX.Element | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const area = useAppSelector(selectSearchArea);
  const {category, time} = useAppSelector(selectFilters);
  const widerPins = useAppSelector(state => state.explore.widerPins);
  const offer = area && findRadiusOffer(widerPins, area, formatter.usesMiles);
  const isFiltered = category !== null || time !== 'any';

  if (!offer && !isFiltered) return null;
  return (
    <View>
      {offer && (
        <Button
          label={t('explore.widerRadius', {
            count: offer.planCount,
            radius: formatter.formatDistance(offer.radiusKm, 0),
          })}
          variant="text"
          trailingIcon={faArrowRight}
          onPress={() => dispatch(filtersChanged({radiusKm: offer.radiusKm}))}
        />
      )}
      {isFiltered && (
        <Button
          label={t('explore.clearFilters')}
          variant="text"
          onPress={() => dispatch(filtersChanged({category: null, time: 'any'}))}
        />
      )}
    </View>
  );
}

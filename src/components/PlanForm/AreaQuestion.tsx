import {faLocationArrow} from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import {faMap} from '@fortawesome/free-solid-svg-icons/faMap';
import {StyleSheet, View} from 'react-native';
import {useQuery} from '../../hooks/useQuery';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectViewport} from '../../store/explore/selectors';
import {selectLastCity} from '../../store/location/selectors';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Chip from '../shared/Chip';

interface AreaQuestionProps {
  onChooseDevice: () => void;
  onChooseBrowsedArea: () => void;
}

/** Asks where the plan is when the device is outside the browsed area. */
export default function AreaQuestion({
  onChooseDevice,
  onChooseBrowsedArea,
}: AreaQuestionProps): React.JSX.Element {
  const {t} = useTranslation();
  const viewport = useAppSelector(selectViewport);
  const lastCity = useAppSelector(selectLastCity);
  const viewportCity = useQuery(api.reverseGeocode, viewport).result?.city;
  const city = (viewport ? viewportCity : lastCity)?.name;
  return (
    <View style={styles.container}>
      <AppText variant="row">
        {city ? t('planForm.areaQuestion', {city}) : t('planForm.areaQuestionWithoutCity')}
      </AppText>
      <View style={styles.chips}>
        <Chip
          label={t('planForm.nearYou')}
          icon={faLocationArrow}
          variant="accentOutlined"
          onPress={onChooseDevice}
        />
        <Chip
          label={city ? t('planForm.inCity', {city}) : t('planForm.onMap')}
          icon={faMap}
          variant="accentOutlined"
          onPress={onChooseBrowsedArea}
          style={styles.cityChip}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingTop: SPACING.xs},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  cityChip: {maxWidth: '100%'},
});

import {faMapLocationDot} from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Card from '../shared/Card';
import IconTile from '../shared/IconTile';
import MapOverlay from './MapOverlay';
import WiderSearchOffers from './WiderSearchOffers';

export default function EmptyMapCard(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MapOverlay>
      <Card>
        <View style={styles.heading}>
          <IconTile icon={faMapLocationDot} size={44} />
          <View style={styles.text}>
            <AppText role="heading" variant="cardTitle">
              {t('explore.emptyTitle')}
            </AppText>
            <AppText variant="secondary">{t('explore.emptyMessage')}</AppText>
          </View>
        </View>
        <Button
          label={t('explore.postPlan')}
          icon={faPlus}
          onPress={() => navigation.navigate('PlanForm')}
        />
        <WiderSearchOffers />
      </Card>
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.md},
  text: {flex: 1},
});

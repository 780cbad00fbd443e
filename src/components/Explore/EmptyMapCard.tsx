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
import WiderRadiusOffer from './WiderRadiusOffer';

export default function EmptyMapCard(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MapOverlay>
      <Card style={styles.card}>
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
          size="small"
          onPress={() => navigation.navigate('PlanForm')}
        />
        <WiderRadiusOffer />
      </Card>
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: SPACING.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs},
  text: {flex: 1},
});

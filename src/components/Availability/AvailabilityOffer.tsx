import {faHand} from '@fortawesome/free-solid-svg-icons/faHand';
import {CATEGORIES} from '@nowish/contract';
import {use} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {findTopCategory} from '../../store/availability/rules';
import {selectAvailability, selectAvailabilityCounts} from '../../store/availability/selectors';
import {CATEGORY_EMOJI, SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Card from '../shared/Card';
import IconTile from '../shared/IconTile';
import {OpenAvailabilitySheetContext} from './OpenAvailabilitySheetContext';
import {useFreeCountLabel} from './useFreeCountLabel';

/** The "I'm free" card of an empty feed. Empty while the user is free. */
export default function AvailabilityOffer(): React.JSX.Element | null {
  const {t} = useTranslation();
  const openSheet = use(OpenAvailabilitySheetContext);
  const isFree = useAppSelector(selectAvailability) !== null;
  const category = findTopCategory(useAppSelector(selectAvailabilityCounts), CATEGORIES);
  const countLabel = useFreeCountLabel();

  if (isFree) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={category ? CATEGORY_EMOJI[category] : faHand} size={44} />
        <View style={styles.text}>
          <AppText variant="row">{countLabel ?? t('availability.offerTitle')}</AppText>
          <AppText variant="secondary">
            {t(countLabel ? 'availability.freeToo' : 'availability.offerMessage')}
          </AppText>
        </View>
      </View>
      <Button label={t('availability.title')} icon={faHand} variant="tinted" onPress={openSheet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});

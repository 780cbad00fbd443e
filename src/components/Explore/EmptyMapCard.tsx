import {faHand} from '@fortawesome/free-solid-svg-icons/faHand';
import {faMapLocationDot} from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {use} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectAvailability} from '../../store/availability/selectors';
import {SPACING} from '../../theme';
import {OpenAvailabilitySheetContext} from '../Availability/OpenAvailabilitySheetContext';
import {useFreeCountLabel} from '../Availability/useFreeCountLabel';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import ButtonRow from '../shared/ButtonRow';
import Card from '../shared/Card';
import Divider from '../shared/Divider';
import IconTile from '../shared/IconTile';
import MapOverlay from './MapOverlay';
import NearbyAlertSwitch from './NearbyAlertSwitch';
import {useEmptyResult} from './useEmptyResult';
import WiderRadiusOffer from './WiderRadiusOffer';

interface EmptyMapCardProps {
  mapHeight: number;
}

/** The height of the filter bar and of the buttons above the card. */
const CONTROLS_HEIGHT = 144;

export default function EmptyMapCard({mapHeight}: EmptyMapCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const openAvailabilitySheet = use(OpenAvailabilitySheetContext);
  const isNarrowWindow = useIsNarrowWindow();
  const {title, message, action, secondaryAction} = useEmptyResult();
  const isFree = useAppSelector(selectAvailability) !== null;
  const freeCountLabel = useFreeCountLabel();
  const hasAvailabilityOffer = !secondaryAction && !isFree;

  return (
    <MapOverlay>
      <Card isPadded={false}>
        <ScrollView alwaysBounceVertical={false} style={{maxHeight: mapHeight - CONTROLS_HEIGHT}}>
          <View style={styles.content}>
            <View style={styles.heading}>
              {!isNarrowWindow && (
                <IconTile icon={secondaryAction ? faSliders : faMapLocationDot} size={44} />
              )}
              <View style={styles.text}>
                <AppText role="heading" variant="cardTitle">
                  {title}
                </AppText>
                {hasAvailabilityOffer && freeCountLabel ? (
                  <AppText variant="chip" color="accentText">
                    {freeCountLabel}
                  </AppText>
                ) : (
                  <AppText variant="secondary">{message}</AppText>
                )}
              </View>
            </View>
            <ButtonRow>
              <Button {...action} size="small" />
              {secondaryAction && <Button {...secondaryAction} size="small" variant="outlined" />}
              {hasAvailabilityOffer && (
                <Button
                  label={t('availability.title')}
                  icon={faHand}
                  size="small"
                  variant="tinted"
                  onPress={openAvailabilitySheet}
                />
              )}
            </ButtonRow>
            <WiderRadiusOffer />
          </View>
          {!secondaryAction && (
            <>
              <Divider />
              <NearbyAlertSwitch />
            </>
          )}
        </ScrollView>
      </Card>
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  content: {padding: 14, paddingBottom: SPACING.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: 6},
  text: {flex: 1},
});

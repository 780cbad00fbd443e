import type {Place} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {getTint, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import {PLACE_TYPE_ICONS} from './placeTypeIcons';

interface VenueMarkerProps {
  venue: Place;
}

export default function VenueMarker({venue}: VenueMarkerProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.marker}>
      <View style={styles.circle}>
        <Icon icon={PLACE_TYPE_ICONS[venue.placeType]} size={11} color="card" />
      </View>
      <AppText variant="pill" numberOfLines={1} allowFontScaling={false} style={styles.name}>
        {venue.name}
      </AppText>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    marker: {width: 96, height: 58, alignItems: 'center', justifyContent: 'center'},
    circle: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 13,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.secondary,
    },
    name: {
      position: 'absolute',
      bottom: 0,
      maxWidth: '100%',
      overflow: 'hidden',
      paddingHorizontal: SPACING.xs,
      borderRadius: SPACING.xs,
      backgroundColor: getTint(colors.card, 0.85),
    },
  });

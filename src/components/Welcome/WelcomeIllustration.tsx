import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {
  CATEGORY_EMOJI,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
  useThemedStyles,
  type Theme,
} from '../../theme';
import PlanPin from '../Map/PlanPin';
import UserDot from '../Map/UserDot';
import AppText from '../shared/AppText';
import IconTile from '../shared/IconTile';
import IllustrationMap from './IllustrationMap';

const CALLOUTS = [
  {category: 'coffee', statusColor: 'secondary', position: {top: '9%', left: '5%'}},
  {category: 'sports', statusColor: 'accentText', position: {top: '39%', right: '4%'}},
  {category: 'nightlife', statusColor: 'secondary', position: {bottom: '7%', left: '7%'}},
] as const;

const MARKERS = [
  {pin: <PlanPin category="nightlife" />, position: {top: '11%', right: '7%'}},
  {pin: <PlanPin category="other" />, position: {top: '38%', left: '7%'}},
  {pin: <PlanPin category="coffee" />, position: {bottom: '18%', right: '9%'}},
  {pin: <UserDot />, position: {top: '50%', left: '25%'}},
] as const;

export default function WelcomeIllustration(): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.frame}>
      <IllustrationMap />
      {MARKERS.map(({pin, position}, index) => (
        <View key={index} style={[styles.marker, position]}>
          {pin}
        </View>
      ))}
      {CALLOUTS.map(({category, statusColor, position}) => (
        <View key={category} style={[styles.callout, position]}>
          <IconTile icon={CATEGORY_EMOJI[category]} size={36} />
          <View>
            <AppText variant="row" allowFontScaling={false}>
              {t(`welcome.examples.${category}.pitch`)}
            </AppText>
            <AppText variant="caption" color={statusColor} allowFontScaling={false}>
              {t(`welcome.examples.${category}.status`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    frame: {
      flexGrow: 1,
      minHeight: 190,
      overflow: 'hidden',
      borderRadius: RADII.bubble,
      borderWidth: SIZES.hairline,
      borderColor: colors.border,
    },
    callout: {
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      padding: 7,
      paddingRight: SPACING.md,
      borderRadius: RADII.card,
      backgroundColor: colors.card,
      boxShadow: SHADOWS.overlay,
    },
    marker: {position: 'absolute'},
  });

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CATEGORY_EMOJI,
  getTint,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
  useThemedStyles,
  type Theme,
} from '../../theme';
import AppText from '../shared/AppText';
import IconTile from '../shared/IconTile';
import IllustrationMap from './IllustrationMap';

const CALLOUTS = [
  {category: 'coffee', statusColor: 'secondary', position: {top: '9%', left: '5%'}},
  {category: 'sports', statusColor: 'accentText', position: {top: '39%', right: '4%'}},
  {category: 'nightlife', statusColor: 'secondary', position: {bottom: '7%', left: '7%'}},
] as const;

const PINS = [
  {category: 'nightlife', position: {top: '11%', right: '8%'}},
  {category: 'other', position: {top: '39%', left: '8%'}},
] as const;

export default function WelcomeIllustration(): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.frame}>
      <IllustrationMap />
      <View style={styles.userHalo}>
        <View style={styles.userDot} />
      </View>
      {PINS.map(({category, position}) => (
        <View key={category} style={[styles.pin, position]}>
          <AppText allowFontScaling={false}>{CATEGORY_EMOJI[category]}</AppText>
        </View>
      ))}
      <View style={[styles.pin, styles.cluster]}>
        <AppText variant="button" color="onAccent" allowFontScaling={false}>
          4
        </AppText>
      </View>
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
    pin: {
      position: 'absolute',
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 20,
      borderWidth: 2,
      borderColor: colors.white,
      backgroundColor: colors.mapPin,
      boxShadow: SHADOWS.overlay,
    },
    cluster: {right: '9%', bottom: '18%', backgroundColor: colors.accent},
    userHalo: {
      position: 'absolute',
      top: '50%',
      left: '25%',
      padding: SPACING.sm,
      borderRadius: 17,
      backgroundColor: getTint(colors.userDot, 0.2),
    },
    userDot: {
      width: 18,
      height: 18,
      borderRadius: 9,
      borderWidth: 3,
      borderColor: colors.white,
      backgroundColor: colors.userDot,
    },
  });

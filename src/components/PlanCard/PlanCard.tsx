import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {getPhotoVariantUrl} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDistanceLabel} from '../../hooks/useDistanceLabel';
import {useAppSelector} from '../../hooks/useStore';
import {useUsers} from '../../hooks/useUsers';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {CATEGORY_EMOJI, SPACING, useThemedStyles, type Theme} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import GoingCount from '../Attendance/GoingCount';
import JoinButton from '../Attendance/JoinButton';
import AppText from '../shared/AppText';
import AvatarStack from '../shared/AvatarStack';
import Card from '../shared/Card';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import CountdownPill from './CountdownPill';
import HostRow from './HostRow';

interface PlanCardProps {
  plan: StoredPlan;
  /**
   * For a card that must leave the map visible, `compact` omits the cover and truncates the text.
   * `minimal` has only the pitch, the countdown and Join.
   */
  variant?: 'full' | 'compact' | 'minimal';
  style?: StyleProp<ViewStyle>;
}

export default function PlanCard({
  plan,
  variant = 'full',
  style,
}: PlanCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const isMuted = useAppSelector(selectIsOffline);
  const attendees = useUsers(plan.attendeeIds);
  const distance = useDistanceLabel(plan.place);
  const place = plan.place.name;
  const isCompact = variant !== 'full';
  const isMinimal = variant === 'minimal';
  const openPlan = (): void => navigation.navigate('PlanDetail', {planId: plan.id});

  return (
    <Card role="article" aria-label={plan.pitch} isPadded={false} style={style}>
      {/* Extends the pitch's press target to the whole card without nesting controls. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={openPlan}
        style={({pressed}) => [StyleSheet.absoluteFill, pressed && styles.pressedBackground]}
      />
      {plan.coverUrl !== null && !isCompact && (
        <View style={[styles.cover, styles.passive, isMuted && styles.muted]}>
          <Image
            key={plan.coverUrl}
            source={{uri: getPhotoVariantUrl(plan.coverUrl, 'medium')}}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={styles.content}>
        {!isMinimal && <HostRow plan={plan} isMuted={isMuted} />}
        <Touchable onPress={openPlan} style={styles.summary}>
          <View style={styles.line}>
            <AppText variant="cardTitle" style={[styles.symbol, isMuted && styles.muted]}>
              {CATEGORY_EMOJI[plan.category]}
            </AppText>
            <AppText
              variant="cardTitle"
              color={isMuted ? 'secondary' : 'text'}
              numberOfLines={isCompact ? 2 : undefined}
              style={styles.text}>
              {plan.pitch}
            </AppText>
          </View>
          {!isMinimal && (
            <View style={styles.line}>
              <View style={[styles.symbol, styles.placeIcon]}>
                <Icon icon={faLocationDot} size={12} color="secondary" />
              </View>
              <AppText
                variant="secondary"
                numberOfLines={isCompact ? 1 : undefined}
                ellipsizeMode="middle"
                style={styles.text}>
                {distance ? t('planCard.placeAndDistance', {place, distance}) : place}
              </AppText>
            </View>
          )}
        </Touchable>
        <View style={styles.footer}>
          <View style={[styles.attendance, styles.passive]}>
            {isMinimal ? (
              <CountdownPill plan={plan} isMuted={isMuted} />
            ) : (
              <>
                <AvatarStack users={attendees} totalCount={plan.goingCount} isMuted={isMuted} />
                <GoingCount plan={plan} isMuted={isMuted} style={styles.goingCount} />
              </>
            )}
          </View>
          <JoinButton plan={plan} />
        </View>
      </View>
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    pressedBackground: {backgroundColor: colors.input},
    passive: {pointerEvents: 'none'},
    muted: {opacity: 0.6, filter: 'grayscale(1)'},
    cover: {aspectRatio: 2.8, backgroundColor: colors.input},
    content: {
      gap: SPACING.xs,
      paddingHorizontal: 14,
      paddingTop: SPACING.md,
      paddingBottom: 10,
      pointerEvents: 'box-none',
    },
    summary: {gap: SPACING.xs},
    line: {flexDirection: 'row', gap: SPACING.sm},
    symbol: {minWidth: 24},
    placeIcon: {alignItems: 'center', paddingTop: 3},
    text: {flex: 1},
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      pointerEvents: 'box-none',
    },
    goingCount: {flexGrow: 1, flexBasis: 64},
    attendance: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
    },
  });

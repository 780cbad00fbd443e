import {
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {useUsers} from '../../hooks/useUsers';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {CATEGORY_EMOJI, SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import GoingCount from '../Attendance/GoingCount';
import JoinButton from '../Attendance/JoinButton';
import AppText from '../shared/AppText';
import AvatarStack from '../shared/AvatarStack';
import Card from '../shared/Card';
import Touchable from '../shared/Touchable';
import CardCover from './CardCover';
import CountdownPill from './CountdownPill';
import TimeAndPlaceLine from './TimeAndPlaceLine';

interface PlanCardProps {
  plan: StoredPlan;
  /** False under a heading that names the day. */
  hasDay?: boolean;
  /** Only the pitch, the countdown and Join, for a card that must leave a short map visible. */
  isMinimal?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Window widths, in units of the text size. */
const MIN_WIDTH_FOR_AVATARS = 360;
const MIN_WIDTH_FOR_ONE_LINE = 300;
const AVATAR_COUNT = 3;

export default function PlanCard({
  plan,
  hasDay = true,
  isMinimal = false,
  style,
}: PlanCardProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const {width, fontScale} = useWindowDimensions();
  const isMuted = useAppSelector(selectIsOffline);
  const attendees = useUsers(plan.attendeeIds.slice(0, AVATAR_COUNT));
  const isWrapped = width / fontScale < MIN_WIDTH_FOR_ONE_LINE && !isMinimal;
  const openPlan = (): void => navigation.navigate('PlanDetail', {planId: plan.id});

  return (
    <Card role="article" aria-label={plan.pitch} style={[styles.card, style]}>
      {/* Extends the pitch's press target to the whole card without nesting controls. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={openPlan}
        style={({pressed}) => [StyleSheet.absoluteFill, pressed && styles.pressedBackground]}
      />
      <View style={styles.content}>
        <Touchable onPress={openPlan} style={styles.summary}>
          <AppText
            variant="pitch"
            color={isMuted ? 'secondary' : 'text'}
            numberOfLines={isWrapped ? 4 : 2}>
            {`${CATEGORY_EMOJI[plan.category]} `}
            <Text>{plan.pitch}</Text>
          </AppText>
          {!isMinimal && (
            <TimeAndPlaceLine plan={plan} hasDay={hasDay} isWrapped={isWrapped} isMuted={isMuted} />
          )}
        </Touchable>
        <View style={[styles.footer, isWrapped && styles.wrappedFooter]}>
          <View style={[styles.attendance, isWrapped && styles.wrappedAttendance]}>
            {isMinimal ? (
              <CountdownPill plan={plan} isMuted={isMuted} />
            ) : (
              <>
                {width / fontScale >= MIN_WIDTH_FOR_AVATARS && (
                  <AvatarStack
                    users={attendees}
                    totalCount={Math.min(AVATAR_COUNT, plan.goingCount)}
                    hasAnonymousAvatars
                    isMuted={isMuted}
                  />
                )}
                <GoingCount plan={plan} isMuted={isMuted} />
              </>
            )}
          </View>
          <JoinButton plan={plan} />
        </View>
      </View>
      {!isMinimal && (
        <CardCover category={plan.category} coverUrl={plan.coverUrl} isMuted={isMuted} />
      )}
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {flexDirection: 'row', gap: 10, padding: 9, paddingLeft: 11},
    pressedBackground: {backgroundColor: colors.input},
    content: {flex: 1, pointerEvents: 'box-none'},
    summary: {justifyContent: 'flex-start', gap: 2, paddingBottom: SPACING.xs},
    // The margins absorb the part of the button's press target that is outside its pill.
    footer: {
      minHeight: SIZES.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      columnGap: 6,
      marginTop: -4,
      marginBottom: -6,
      pointerEvents: 'box-none',
    },
    wrappedFooter: {flexWrap: 'wrap', marginTop: 0, marginBottom: 0, rowGap: SPACING.xs},
    attendance: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 0,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      pointerEvents: 'none',
    },
    wrappedAttendance: {flexBasis: 'auto'},
  });

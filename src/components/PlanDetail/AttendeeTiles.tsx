import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useArrivalStatuses} from '../../hooks/useArrivalStatuses';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {useUsers} from '../../hooks/useUsers';
import {SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import AttendeeTile from './AttendeeTile';
import GuestsTile from './GuestsTile';

interface AttendeeTilesProps {
  plan: StoredPlan;
}

const MAX_TILE_COUNT = 12;
const WINDOW_WIDTH_PER_COLUMN = 64;

/** The first attendees, for a viewer who is going. */
export default function AttendeeTiles({plan}: AttendeeTilesProps): React.JSX.Element {
  const {width, fontScale} = useWindowDimensions();
  const isLive = useIsPlanLive(plan);
  const attendees = useUsers(plan.attendeeIds);
  const arrivalStatuses = useArrivalStatuses(plan);
  const columnCount = Math.max(2, Math.floor(width / (WINDOW_WIDTH_PER_COLUMN * fontScale)));
  const tileStyle = [styles.tile, {width: `${100 / columnCount}%` as const}];
  return (
    <View style={[styles.grid, !isLive && styles.centered]}>
      {attendees.slice(0, MAX_TILE_COUNT).map(user => (
        <AttendeeTile
          key={user.id}
          user={user}
          isHost={user.id === plan.hostId}
          guestCount={plan.guestCounts[user.id] ?? 0}
          arrivalStatus={arrivalStatuses?.[user.id]}
          style={tileStyle}
        />
      ))}
      {isLive && <GuestsTile plan={plan} style={tileStyle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingHorizontal: 6,
    paddingTop: 10,
    paddingBottom: SPACING.md,
  },
  centered: {justifyContent: 'center'},
  tile: {justifyContent: 'flex-start', paddingHorizontal: 1},
});

import type {JoinRequest} from '@nowish/contract';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import Button from '../shared/Button';
import Touchable from '../shared/Touchable';
import WordFitText from '../shared/WordFitText';
import TrustLine from './TrustLine';

interface JoinRequestRowProps {
  planId: string;
  request: JoinRequest;
  /** The requester and their guests fit in the plan. */
  hasRoom: boolean;
  onDecline: () => void;
}

const AVATAR_SIZE = 36;
const AVATAR_GAP = 10;
const MIN_WIDTH_FOR_ONE_ROW = 360;
/** The margins of the screen and the card, and the avatar. */
const NAME_INSET = 108;

export default function JoinRequestRow({
  planId,
  request,
  hasRoom,
  onDecline,
}: JoinRequestRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const navigation = useAppNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const {user, note, guestCount} = request;
  const approval = useCommand(api.approveJoinRequest, {scope: `${planId}/${user.id}`});
  const isStacked = width / fontScale < MIN_WIDTH_FOR_ONE_ROW;
  const actions = (
    <View style={[styles.row, styles.actions]}>
      <Button
        aria-label={t('joinRequest.declineNamed', {name: user.displayName})}
        label={t('joinRequest.decline')}
        variant="secondaryText"
        size="small"
        isDisabled={isOffline || approval.isPending}
        onPress={onDecline}
      />
      <Button
        aria-label={t('joinRequest.approveNamed', {name: user.displayName})}
        label={t('joinRequest.approve')}
        size="compact"
        isBusy={approval.isPending}
        isDisabled={isOffline || !hasRoom}
        onPress={() => approval.run({planId, userId: user.id})}
      />
    </View>
  );
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable
          onPress={() => navigation.push('Profile', {userId: user.id})}
          style={styles.person}>
          <Avatar user={user} size={AVATAR_SIZE} />
          <View style={styles.text}>
            <WordFitText variant="row" text={user.displayName} inset={NAME_INSET}>
              {user.displayName}
              {guestCount > 0 && (
                <AppText variant="secondary">{` ${t('guests.count', {count: guestCount})}`}</AppText>
              )}
            </WordFitText>
            <TrustLine signals={request} />
          </View>
        </Touchable>
        {!isStacked && actions}
      </View>
      {note ? (
        <AppText variant="secondary" color="text" style={styles.note}>
          {t('joinRequest.quotedNote', {note})}
        </AppText>
      ) : null}
      {!hasRoom && (
        <AppText variant="caption" color="warning" style={styles.note}>
          {t('joinRequest.noRoom')}
        </AppText>
      )}
      {isStacked && actions}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: 14, paddingTop: 6, paddingBottom: SPACING.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10},
  person: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: AVATAR_GAP},
  text: {flex: 1},
  actions: {maxWidth: '100%', marginLeft: 'auto'},
  note: {marginLeft: AVATAR_SIZE + AVATAR_GAP},
});

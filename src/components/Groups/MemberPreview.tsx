import type {Group, UserSummary} from '@nowish/contract';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import Touchable from '../shared/Touchable';

interface MemberPreviewProps {
  group: Group;
  members: UserSummary[];
  onShowAll: () => void;
}

export const MAX_TILE_COUNT = 6;
const AVATAR_SIZE = 44;
const MIN_TILE_WIDTH = 54;
const MAX_FONT_SCALE = 1.4;
const HORIZONTAL_INSET = SPACING.gutter + SPACING.sm;

/** One row of members, which ends with the number of those that do not fit. */
export default function MemberPreview({
  group,
  members,
  onShowAll,
}: MemberPreviewProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const {width, fontScale} = useWindowDimensions();
  const tileWidth = MIN_TILE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const tileCount = Math.min(
    MAX_TILE_COUNT,
    Math.floor((width - 2 * HORIZONTAL_INSET) / tileWidth),
  );
  const shownMembers = members.slice(0, group.memberCount > tileCount ? tileCount - 1 : tileCount);
  const remainingCount = group.memberCount - shownMembers.length;
  const tileStyle = [styles.tile, {width: `${100 / tileCount}%`} as const];
  return (
    <View style={styles.row}>
      {shownMembers.map(member => (
        <Touchable
          key={member.id}
          onPress={() => navigation.push('Profile', {userId: member.id})}
          style={tileStyle}>
          <Avatar user={member} size={AVATAR_SIZE} />
          <AppText
            variant="chip"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.name}>
            {member.id === userId ? t('common.you') : member.displayName.split(' ')[0]}
          </AppText>
          {member.id === group.ownerId && (
            <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('groups.owner')}
            </AppText>
          )}
        </Touchable>
      ))}
      {remainingCount > 0 && (
        <Touchable
          aria-label={t('groups.remainingMembers', {count: remainingCount})}
          onPress={onShowAll}
          style={tileStyle}>
          <View style={styles.remainder}>
            <AppText variant="chip" color="secondary" maxFontSizeMultiplier={1}>
              {`+${remainingCount}`}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', padding: SPACING.sm, paddingTop: 14},
    tile: {alignItems: 'center', justifyContent: 'flex-start'},
    name: {maxWidth: '100%', marginTop: SPACING.xs},
    remainder: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: AVATAR_SIZE / 2,
      backgroundColor: colors.input,
    },
  });

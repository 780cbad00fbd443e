import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import AvatarStack from '../shared/AvatarStack';
import Touchable from '../shared/Touchable';
import {useNearbyPeople} from './useNearbyPeople';

/** Has its height before the people load, so that the cards below it do not move. */
export default memo(function NearbyPeopleStrip(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const {items: people, hasNextPage} = useNearbyPeople();
  const isOffline = useAppSelector(selectIsOffline);
  const count = people.length;
  const countLabel = hasNextPage
    ? t('explore.manyPeople', {minCount: count})
    : t('explore.peopleCount', {count});

  return (
    <Touchable onPress={() => navigation.navigate('People')} style={styles.row}>
      {count > 0 && (
        <AvatarStack
          users={people.slice(0, isNarrowWindow ? 2 : 4)}
          totalCount={0}
          isMuted={isOffline}
        />
      )}
      <View style={styles.text}>
        <AppText variant="chip" style={styles.title}>
          {t('people.nearby')}
        </AppText>
        {count > 0 && <AppText variant="secondary">{countLabel}</AppText>}
      </View>
      <AppText variant="chip" color="accentText">
        {t('people.seeAll')}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  title: {flexShrink: 1},
  text: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});

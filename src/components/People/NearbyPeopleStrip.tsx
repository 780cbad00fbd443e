import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import Button from '../shared/Button';
import SectionLabel from '../shared/SectionLabel';
import Touchable from '../shared/Touchable';
import {useNearbyPeople} from './useNearbyPeople';

const MAX_PERSON_COUNT = 12;

export default memo(function NearbyPeopleStrip(): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {items: people} = useNearbyPeople(MAX_PERSON_COUNT);
  const isOffline = useAppSelector(selectIsOffline);
  if (people.length === 0) return null;
  return (
    <View>
      <View style={styles.header}>
        <SectionLabel
          label={t('people.nearby')}
          isPadded={false}
          trailing={
            <Button
              label={t('people.seeAll')}
              variant="text"
              size="small"
              onPress={() => navigation.navigate('People')}
            />
          }
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.people}>
        {people.map(person => (
          <Touchable
            key={person.id}
            aria-label={person.displayName}
            onPress={() => navigation.navigate('Profile', {userId: person.id})}
            style={styles.person}>
            <Avatar user={person} size={44} isMuted={isOffline} />
            <AppText variant="caption" color="text" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {person.displayName.split(' ')[0]}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.gutter},
  people: {paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md},
  person: {width: 60, alignItems: 'center', gap: SPACING.xs},
});

import {faLocationArrow} from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCommand} from '../../hooks/useCommand';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectSuggestedCity} from '../../store/location/selectors';
import {api} from '../../store/requests/api';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import IconButton from '../shared/IconButton';
import Touchable from '../shared/Touchable';

export default function CitySuggestion(): React.JSX.Element | null {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const city = useAppSelector(selectSuggestedCity);
  const isOffline = useAppSelector(selectIsOffline);
  const [dismissedCityId, setDismissedCityId] = useState<string>();
  const saveCity = useCommand(api.updateCurrentUser, {scope: 'city'});

  if (!city || isOffline || city.id === dismissedCityId) return null;
  return (
    <View style={styles.row}>
      <Touchable
        aria-busy={saveCity.isPending}
        onPress={() => saveCity.run({cityId: null})}
        style={styles.offer}>
        <Icon icon={faLocationArrow} size={14} color="accentText" />
        <View style={styles.sentences}>
          <AppText variant="secondary" color="text">
            {t('explore.nearCity', {city: city.name})}
          </AppText>
          <AppText variant="chip" color="accentText">
            {t('explore.showPlansHere')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={faXmark}
        color="secondary"
        label={t('common.dismiss')}
        onPress={() => setDismissedCityId(city.id)}
      />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      paddingLeft: SPACING.gutter,
      paddingRight: SPACING.sm,
      borderBottomWidth: SIZES.hairline,
      borderBottomColor: colors.border,
    },
    offer: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    sentences: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs},
  });

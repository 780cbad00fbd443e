import {faLocationArrow} from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import {ScrollView, StyleSheet} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsCityRequired} from '../../store/location/selectors';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import Spinner from '../shared/Spinner';

/** Replaces a tab's content until there is a position or a city. */
export default function MissingSearchArea(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isCityRequired = useAppSelector(selectIsCityRequired);
  const action = {label: t('explore.chooseCity'), onPress: () => navigation.navigate('CityPicker')};

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isCityRequired ? (
        <EmptyState
          icon={faLocationArrow}
          title={t('explore.cityRequiredTitle')}
          message={t('explore.cityRequiredMessage')}
          action={action}
        />
      ) : (
        <>
          <Spinner />
          <AppText role="status" color="secondary" isCentered>
            {t('explore.locating')}
          </AppText>
          <Button {...action} variant="text" />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: SPACING.sm},
});

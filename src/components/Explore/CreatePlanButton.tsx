import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../hooks/useTranslation';
import {SPACING} from '../../theme';
import IconButton from '../shared/IconButton';

/** Floats at the bottom right of its parent. */
export default memo(function CreatePlanButton(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={faPlus}
      variant="floating"
      label={t('explore.createPlan')}
      onPress={() => navigation.navigate('PlanForm')}
      style={styles.button}
    />
  );
});

const styles = StyleSheet.create({button: {position: 'absolute', right: 20, bottom: SPACING.lg}});

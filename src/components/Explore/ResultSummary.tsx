import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {selectResultCount, selectSearchStatus} from '../../store/explore/resultSelectors';
import {selectFilters, selectSearchArea} from '../../store/explore/selectors';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';

/** The number of matches, or what was searched when there are none. */
export default function ResultSummary(): React.JSX.Element | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const status = useAppSelector(selectSearchStatus);
  const count = useAppSelector(selectResultCount);
  const area = useAppSelector(selectSearchArea);
  const {time} = useAppSelector(selectFilters);

  if (status !== 'loaded' || !area) return null;
  return (
    <AppText variant="secondary" style={styles.summary}>
      {count > 0
        ? t('explore.planCount', {count})
        : t('explore.searchSummary', {
            time: t(`filters.time.${time}`),
            radius: formatter.formatDistance(area.radius, 0),
          })}
    </AppText>
  );
}

const styles = StyleSheet.create({summary: {marginLeft: 'auto', paddingRight: SPACING.xs}});

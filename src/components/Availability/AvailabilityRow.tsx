import {faHand} from '@fortawesome/free-solid-svg-icons/faHand';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {Availability} from '@nowish/contract';
import {use} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {findTopCategory} from '../../store/availability/rules';
import {selectAvailabilityCounts} from '../../store/availability/selectors';
import {selectAvailabilityMatchPin} from '../../store/explore/resultSelectors';
import {api} from '../../store/requests/api';
import {getToneBackground, SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import IconButton from '../shared/IconButton';
import IconTile from '../shared/IconTile';
import Touchable from '../shared/Touchable';
import {OpenAvailabilitySheetContext} from './OpenAvailabilitySheetContext';
import {useFreeCountLabel} from './useFreeCountLabel';

interface AvailabilityRowProps {
  availability: Availability;
}

/** Shows that "I'm free" is on, offers its match, and turns it off. */
export default function AvailabilityRow({
  availability: {categories, endsAt},
}: AvailabilityRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const openSheet = use(OpenAvailabilitySheetContext);
  const isNarrowWindow = useIsNarrowWindow();
  const deletion = useCommand(api.deleteAvailability);
  const planId = useAppSelector(state => selectAvailabilityMatchPin(state)?.id);
  const suggestedCategory = findTopCategory(useAppSelector(selectAvailabilityCounts), categories);
  const countLabel = useFreeCountLabel(categories);
  const matchLabel = planId ? t('availability.planFound') : countLabel;
  useAnnouncement(matchLabel ?? undefined);

  function openMatch(): void {
    if (planId) navigation.navigate('PlanDetail', {planId});
    else navigation.navigate('PlanForm', {suggestedCategory});
  }

  return (
    <View role="group" aria-label={t('availability.title')} style={styles.row}>
      <Touchable onPress={() => openSheet()} style={styles.summary}>
        {!isNarrowWindow && !matchLabel && <IconTile icon={faHand} />}
        <View style={styles.text}>
          <AppText variant="chip">
            {t('availability.activeUntil', {time: formatter.formatTime(Date.parse(endsAt))})}
          </AppText>
          <AppText variant="secondary" color={matchLabel ? 'accentText' : 'secondary'}>
            {matchLabel ?? t('availability.waiting')}
          </AppText>
        </View>
      </Touchable>
      {matchLabel !== null && (
        <Button
          label={t(planId ? 'availability.seePlan' : 'availability.makePlan')}
          size="compact"
          onPress={openMatch}
        />
      )}
      <IconButton
        icon={faXmark}
        color="secondary"
        label={t('availability.turnOff')}
        onPress={() => deletion.run(undefined)}
      />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: SPACING.xs,
      paddingLeft: SPACING.md,
      borderBottomWidth: SIZES.hairline,
      borderColor: colors.border,
      backgroundColor: getToneBackground(colors, 'accent'),
    },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      marginRight: SPACING.xs,
    },
    text: {flex: 1},
  });

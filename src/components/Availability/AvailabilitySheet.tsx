import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {CATEGORIES, LIMITS, type Category} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useScreenState} from '../../hooks/useScreenState';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {usePlatform} from '../../platform/PlatformContext';
import {getPeriodEnds} from '../../store/availability/rules';
import {
  selectAvailability,
  selectAvailabilityCounts,
  selectAvailabilityPoint,
} from '../../store/availability/selectors';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectCurrentMinuteMs, selectDeviceLocale} from '../../store/device/selectors';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import IconTile from '../shared/IconTile';
import SectionLabel from '../shared/SectionLabel';
import SegmentedControl from '../shared/SegmentedControl';
import Sheet from '../shared/Sheet';
import CategoryTile from './CategoryTile';

interface Choices {
  categories?: Category[];
  period?: 'default' | 'long';
}

export default function AvailabilitySheet({
  isVisible,
  onClose,
}: SheetVisibility): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {hapticsGateway} = usePlatform();
  const availability = useAppSelector(selectAvailability);
  const counts = useAppSelector(selectAvailabilityCounts);
  const point = useAppSelector(selectAvailabilityPoint);
  const isOffline = useAppSelector(selectIsOffline);
  const {defaultEndMs, longEndMs, isTonight} = getPeriodEnds(
    useAppSelector(selectCurrentMinuteMs),
    useAppSelector(selectDeviceLocale).timeZone,
  );
  const save = useSheetCommand(api.setAvailability, {isVisible});
  const [choices, setChoices] = useScreenState<Choices>('availabilityChoices', {});
  const isSavedPeriodLong = availability !== null && Date.parse(availability.endsAt) > defaultEndMs;
  const {
    categories = availability?.categories ?? [...CATEGORIES],
    period = isSavedPeriodLong ? 'long' : 'default',
  } = choices;
  const endMs = period === 'long' ? longEndMs : defaultEndMs;
  const count = counts?.totalCount ?? 0;
  const {defaultHours, maxHours} = LIMITS.availability;

  function toggleCategory(category: Category): void {
    setChoices({
      ...choices,
      categories: CATEGORIES.filter(other => categories.includes(other) !== (other === category)),
    });
  }

  function saveAvailability(): void {
    if (!point) return;
    save.run(
      {categories, endsAt: new Date(endMs).toISOString(), lat: point.lat, lng: point.lng},
      {
        onSuccess() {
          hapticsGateway.play('success');
          setChoices({});
          onClose();
        },
      },
    );
  }

  function getProblem(): string | null {
    if (isOffline) return t('availability.offline');
    return categories.length === 0 ? t('availability.noCategory') : null;
  }
  const problem = getProblem();

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('availability.title')}
      footer={
        <>
          <FailureNotice failure={save.failure} onRetry={saveAvailability} />
          <Button
            label={problem ?? t('availability.confirm', {time: formatter.formatTime(endMs)})}
            isBusy={save.isPending}
            isDisabled={problem !== null || !point}
            onPress={saveAvailability}
          />
        </>
      }>
      <View>
        <AppText variant="cardTitle">
          {count > 0 ? t('availability.totalCount', {count}) : t('availability.beFirst')}
        </AppText>
        <AppText color="secondary">{t('availability.explanation')}</AppText>
      </View>
      <SectionLabel label={t('availability.categories')} isPadded={false} />
      <View role="group" aria-label={t('availability.categories')} style={styles.tiles}>
        {CATEGORIES.map(category => (
          <CategoryTile
            key={category}
            category={category}
            freeCount={counts?.categoryCounts[category] ?? 0}
            isChecked={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </View>
      <View style={styles.period}>
        <SectionLabel label={t('availability.period')} isPadded={false} />
        <SegmentedControl<Choices['period']>
          label={t('availability.period')}
          options={[
            {value: 'default', label: t('availability.hours', {hours: defaultHours})},
            {
              value: 'long',
              label: isTonight
                ? t('availability.tonight')
                : t('availability.hours', {hours: maxHours}),
            },
          ]}
          value={period}
          onChange={value => setChoices({...choices, period: value})}
        />
      </View>
      <View style={styles.privacy}>
        <IconTile icon={faEyeSlash} />
        <AppText variant="secondary" style={styles.privacyText}>
          {t('availability.privacy')}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: -SPACING.xs},
  period: {gap: SPACING.xs, marginTop: SPACING.xs},
  privacy: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  privacyText: {flex: 1},
});

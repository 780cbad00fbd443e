import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faCity} from '@fortawesome/free-solid-svg-icons/faCity';
import {CATEGORIES, HOUR_MS, LIMITS, type Category, type NearbyAlert} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useCommand} from '../../hooks/useCommand';
import {useFormatter} from '../../hooks/useFormatter';
import {useSaveAndClose} from '../../hooks/useSaveAndClose';
import {useScreenState} from '../../hooks/useScreenState';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import type {ScreenProps} from '../../navigation/routes';
import {requestLocationPermission} from '../../store/location/requests';
import {selectHomeCenter} from '../../store/location/selectors';
import {CATEGORY_EMOJI, SPACING, useThemedStyles, type Theme} from '../../theme';
import RadiusControl from '../Explore/RadiusControl';
import Button from '../shared/Button';
import DiscardGuard from '../shared/DiscardGuard';
import ErrorNotice from '../shared/ErrorNotice';
import FailureNotice from '../shared/FailureNotice';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import Screen from '../shared/Screen';
import SectionLabel from '../shared/SectionLabel';
import StackHeader from '../shared/StackHeader';
import SwitchRow from '../shared/SwitchRow';
import Footnote from './Footnote';

const DEFAULT_ALERT: NearbyAlert = {categories: [...CATEGORIES], radiusKm: LIMITS.radiusKm.default};

export default function NearbyAlertsScreen({
  navigation,
}: ScreenProps<'NearbyAlerts'>): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const formatter = useFormatter();
  const {nearbyAlert: savedAlert, city} = useCurrentUser();
  const {saveUpdate, isSaved, isPending, failure} = useSaveAndClose();
  // Until the first edit, the form follows changes from other devices.
  const [editedAlert, setAlert] = useScreenState<NearbyAlert | null | undefined>(
    'alert',
    undefined,
  );
  const alert = editedAlert === undefined ? savedAlert : editedAlert;
  const locationRequest = useCommand(requestLocationPermission);
  const hasCenter = useAppSelector(selectHomeCenter) !== null;
  const hasChanges = JSON.stringify(alert) !== JSON.stringify(savedAlert);
  const problem =
    (alert && !hasCenter && t('nearbyAlerts.noCenter')) ||
    (alert?.categories.length === 0 && t('nearbyAlerts.noCategory'));
  const saveAlert = (): void => saveUpdate({nearbyAlert: alert});
  const formatHour = (hour: number): string => formatter.formatTime(hour * HOUR_MS, 'UTC');

  function setEnabled(isOn: boolean): void {
    setAlert(isOn ? (savedAlert ?? DEFAULT_ALERT) : null);
    if (isOn && !hasCenter) locationRequest.run();
  }

  function setCategory(category: Category, isOn: boolean): void {
    if (!alert) return;
    const categories = CATEGORIES.filter(candidate =>
      candidate === category ? isOn : alert.categories.includes(candidate),
    );
    setAlert({...alert, categories});
  }

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={<StackHeader title={t('nearbyAlerts.title')} />}
      footer={
        <>
          {problem ? (
            <ErrorNotice message={problem} />
          ) : (
            <FailureNotice failure={failure} onRetry={saveAlert} />
          )}
          <Button
            label={t('common.save')}
            isBusy={isPending}
            isDisabled={!hasChanges || Boolean(problem)}
            onPress={saveAlert}
          />
        </>
      }>
      <ListGroup>
        <SwitchRow
          icon={faBell}
          title={t('nearbyAlerts.toggle')}
          isOn={alert !== null}
          onChange={setEnabled}
        />
        <ListRow
          icon={faCity}
          title={
            city
              ? t('nearbyAlerts.aroundCity', {city: city.name})
              : t(hasCenter ? 'nearbyAlerts.aroundLocation' : 'nearbyAlerts.chooseCenter')
          }
          subtitle={t('nearbyAlerts.followsCity')}
          onPress={() => navigation.navigate('CityPicker')}
        />
      </ListGroup>
      <Footnote
        text={t('nearbyAlerts.limits', {
          start: formatHour(LIMITS.nearbyAlert.quietStartHour),
          end: formatHour(LIMITS.nearbyAlert.quietEndHour),
        })}
      />
      {alert && (
        <>
          <SectionLabel label={t('nearbyAlerts.categories')} />
          <ListGroup>
            {CATEGORIES.map(category => (
              <SwitchRow
                key={category}
                icon={CATEGORY_EMOJI[category]}
                title={t(`category.${category}`)}
                isOn={alert.categories.includes(category)}
                onChange={isOn => setCategory(category, isOn)}
              />
            ))}
          </ListGroup>
          <SectionLabel label={t('nearbyAlerts.radius')} />
          <ListGroup>
            <View style={styles.radius}>
              <RadiusControl
                label={t('nearbyAlerts.radius')}
                value={alert.radiusKm}
                onChange={radiusKm => setAlert({...alert, radiusKm})}
              />
            </View>
          </ListGroup>
        </>
      )}
      <DiscardGuard hasUnsavedChanges={hasChanges && !isSaved} />
    </Screen>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    content: {paddingVertical: SPACING.md},
    radius: {
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.sm,
      backgroundColor: colors.card,
    },
  });

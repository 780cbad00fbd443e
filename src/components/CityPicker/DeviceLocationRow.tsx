import {faLocationArrow} from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCommand} from '../../hooks/useCommand';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {PositionResult} from '../../platform/LocationGateway';
import {usePlatform} from '../../platform/PlatformContext';
import {fetchDevicePosition, requestLocationPermission} from '../../store/location/requests';
import {
  selectChosenCity,
  selectLocationProblem,
  selectPositionStatus,
} from '../../store/location/selectors';
import {SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import Spinner from '../shared/Spinner';

interface DeviceLocationRowProps {
  isSaving: boolean;
  /** Called once the device has a position. */
  onLocated: () => void;
}

export default function DeviceLocationRow({
  isSaving,
  onLocated,
}: DeviceLocationRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {linkingGateway} = usePlatform();
  const hasCity = useAppSelector(selectChosenCity) !== null;
  const isLocated = useAppSelector(selectPositionStatus) === 'located';
  const problem = useAppSelector(selectLocationProblem);
  const requestPermission = useCommand(requestLocationPermission);
  const fetchPosition = useCommand(fetchDevicePosition);
  const [hasAttempted, setHasAttempted] = useState(false);
  const isMounted = useRef(false);
  const isBusy = requestPermission.isPending || fetchPosition.isPending || isSaving;
  const problemMessage =
    problem && !isBusy && (hasAttempted || !hasCity)
      ? t(`cityPicker.locationProblem.${problem}`)
      : null;
  useAnnouncement(problemMessage);

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  function handlePosition({status}: PositionResult): void {
    // A fix can take seconds, during which the user may have chosen a city instead.
    if (status === 'located' && isMounted.current) onLocated();
  }

  function locateDevice(): void {
    setHasAttempted(true);
    requestPermission.run(undefined, {
      onSuccess: () => fetchPosition.run(undefined, {onSuccess: handlePosition}),
    });
  }

  return (
    <ListGroup>
      <ListRow
        icon={faLocationArrow}
        title={t('cityPicker.useLocation')}
        titleColor="accentText"
        subtitle={t('cityPicker.useLocationHint')}
        isSelected={isLocated && !hasCity}
        aria-busy={isBusy}
        trailing={isBusy && <Spinner />}
        onPress={locateDevice}
      />
      {problemMessage && (
        <View style={styles.problem}>
          <AppText role="alert" variant="secondary" color="text">
            {problemMessage}
          </AppText>
          {problem === 'blocked' && (
            <Button
              label={t('common.openSystemSettings')}
              variant="accentOutlined"
              size="small"
              onPress={() => void linkingGateway.openSystemSettings()}
            />
          )}
        </View>
      )}
    </ListGroup>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    problem: {
      alignItems: 'flex-start',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: 10,
      backgroundColor: colors.card,
    },
  });

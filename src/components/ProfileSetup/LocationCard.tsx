import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faLocationArrow} from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import type {LocationPermission} from '../../platform/LocationGateway';
import {SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Card from '../shared/Card';
import IconTile from '../shared/IconTile';

interface LocationCardProps {
  /** Null until the app has asked. */
  permission: LocationPermission | null;
  isRequesting: boolean;
  onRequest: () => void;
}

export default function LocationCard({
  permission,
  isRequesting,
  onRequest,
}: LocationCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isGranted = permission === 'granted';
  const resultKey = isGranted ? 'profileForm.locationGranted' : 'profileForm.locationDenied';
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={isGranted ? faCheck : faLocationArrow} />
        <View style={styles.text}>
          <AppText variant="row">{t('profileForm.locationTitle')}</AppText>
          <AppText variant="secondary">
            {t(permission === null ? 'profileForm.locationPrompt' : resultKey)}
          </AppText>
        </View>
      </View>
      {permission === null && (
        <Button
          label={t('profileForm.allowLocation')}
          variant="accentOutlined"
          isBusy={isRequesting}
          onPress={onRequest}
        />
      )}
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {gap: SPACING.md, backgroundColor: colors.background},
    row: {flexDirection: 'row', gap: SPACING.md},
    text: {flex: 1},
  });

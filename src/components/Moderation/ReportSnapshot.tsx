import {getPhotoVariantUrl, type SnapshotEntry} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {RADII, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Touchable from '../shared/Touchable';

interface ReportSnapshotProps {
  entries: SnapshotEntry[];
}

export default function ReportSnapshot({entries}: ReportSnapshotProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const visibleEntries = entries.filter(({text, photoUrl}) => text || photoUrl);
  if (visibleEntries.length === 0) return null;
  return (
    <View style={styles.snapshot}>
      {visibleEntries.map(({contentType, text, photoUrl}, index) => (
        <View key={index} style={styles.entry}>
          {visibleEntries[index - 1]?.contentType !== contentType && (
            <AppText variant="sectionLabel">{t(`moderation.contentType.${contentType}`)}</AppText>
          )}
          {text ? <AppText selectable>{text}</AppText> : null}
          {photoUrl ? (
            <Touchable
              aria-label={t('moderation.viewPhoto')}
              onPress={() => navigation.navigate('PhotoViewer', {uri: photoUrl})}
              style={styles.photo}>
              <Image source={{uri: getPhotoVariantUrl(photoUrl, 'small')}} style={styles.photo} />
            </Touchable>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    snapshot: {
      gap: SPACING.sm,
      padding: SPACING.md,
      borderRadius: RADII.field,
      backgroundColor: colors.input,
    },
    entry: {gap: 2},
    photo: {width: 88, height: 88, borderRadius: RADII.tile},
  });

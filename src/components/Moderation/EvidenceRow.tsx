import {getPhotoVariantUrl, type EvidenceEntry} from '@nowish/contract';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../hooks/useTranslation';
import {RADII, SPACING, useThemedStyles, type Theme} from '../../theme';
import RemotePhoto from '../Photos/RemotePhoto';
import AppText from '../shared/AppText';
import Touchable from '../shared/Touchable';
import {useInstantFormatter} from './useInstantFormatter';

interface EvidenceRowProps {
  entry: EvidenceEntry;
  lineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export default function EvidenceRow({
  entry: {contentType, text, photoUrl, createdAt},
  lineCount,
  style,
}: EvidenceRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const formatInstant = useInstantFormatter();
  return (
    <View style={[styles.entry, style]}>
      <View style={styles.labels}>
        <AppText variant="sectionLabel">{t(`moderation.contentType.${contentType}`)}</AppText>
        {createdAt !== null && <AppText variant="caption">{formatInstant(createdAt)}</AppText>}
      </View>
      {text ? (
        <AppText selectable={lineCount === undefined} numberOfLines={lineCount}>
          {text}
        </AppText>
      ) : null}
      {photoUrl ? (
        <Touchable
          aria-label={t('moderation.viewPhoto')}
          onPress={() => navigation.navigate('PhotoViewer', {uri: photoUrl})}
          style={styles.photo}>
          <RemotePhoto uri={getPhotoVariantUrl(photoUrl, 'small')} style={styles.photo} />
        </Touchable>
      ) : null}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    entry: {
      gap: 2,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.field,
      backgroundColor: colors.input,
    },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
    },
    photo: {width: 88, height: 88, borderRadius: RADII.tile},
  });

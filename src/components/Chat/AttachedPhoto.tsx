import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {Image, StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {RADII, SPACING} from '../../theme';
import type {StoredPhoto} from '../../types/QueuedMessage';
import IconButton from '../shared/IconButton';
import {useStoredPhotoUri} from './useStoredPhotoUri';

interface AttachedPhotoProps {
  photo: StoredPhoto;
  onRemove: () => void;
}

const THUMBNAIL_SIZE = 72;

export default function AttachedPhoto({photo, onRemove}: AttachedPhotoProps): React.JSX.Element {
  const {t} = useTranslation();
  const uri = useStoredPhotoUri(photo);
  return (
    <View style={styles.row}>
      {uri && (
        <Image
          accessible
          aria-label={t('chat.attachedPhoto')}
          source={{uri}}
          style={styles.thumbnail}
        />
      )}
      <IconButton icon={faXmark} variant="tonal" label={t('photo.remove')} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {height: THUMBNAIL_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  thumbnail: {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.field},
});

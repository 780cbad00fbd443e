import {getPhotoVariantUrl} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../hooks/useTranslation';
import {RADII, useThemedStyles, type Theme} from '../../theme';
import RemotePhoto from '../Photos/RemotePhoto';
import UploadProgress from '../Photos/UploadProgress';
import Touchable from '../shared/Touchable';

interface CoverPhotoProps {
  uri: string;
  /** Defined while `uri` is a local file that is being uploaded. */
  uploadFraction?: number;
  isThumbnail?: boolean;
}

export default function CoverPhoto({
  uri,
  uploadFraction,
  isThumbnail = false,
}: CoverPhotoProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const isUploading = uploadFraction !== undefined;
  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={t('planDetail.viewCover')}
        onPress={() => navigation.navigate('PhotoViewer', {uri})}
        style={isThumbnail ? styles.thumbnail : styles.photo}>
        <RemotePhoto
          uri={isUploading ? uri : getPhotoVariantUrl(uri, 'medium')}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isUploading && <UploadProgress fraction={uploadFraction} />}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    frame: {overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.input},
    thumbnail: {width: 72, height: 72},
    photo: {width: '100%', aspectRatio: 5 / 2},
  });

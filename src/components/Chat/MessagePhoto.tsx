import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {getPhotoVariantUrl} from '@nowish/contract';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectUploadFraction} from '../../store/sendQueue/selectors';
import {RADII, useThemedStyles, type Theme} from '../../theme';
import RemotePhoto from '../Photos/RemotePhoto';
import UploadProgress from '../Photos/UploadProgress';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import {isQueuedMessage, type ChatEntry} from './chatRows';
import {useOptionProps} from './messageActions';
import {useStoredPhotoUri} from './useStoredPhotoUri';

interface MessagePhotoProps {
  entry: ChatEntry;
}

const PHOTO_WIDTH = 230;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2.5;

export default function MessagePhoto({entry}: MessagePhotoProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const optionProps = useOptionProps(entry);
  const isQueued = isQueuedMessage(entry);
  const localUri = useStoredPhotoUri(isQueued ? entry.photo : null);
  const uploadFraction = useAppSelector(state =>
    isQueued && !entry.rejectionReason ? selectUploadFraction(state, entry.clientId) : null,
  );

  const uri = isQueued ? localUri : entry.photoUrl;
  const {width, height} = (isQueued ? entry.photo : entry.photoSize) ?? {width: 1, height: 1};
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));

  return (
    <Touchable
      aria-label={t('chat.openPhoto')}
      onPress={() => uri && navigation.navigate('PhotoViewer', {uri})}
      {...optionProps}
      style={[styles.frame, {height: Math.round(PHOTO_WIDTH / aspectRatio)}]}>
      <Icon icon={faImage} size={28} color="secondary" />
      {uri && (
        <RemotePhoto
          uri={isQueued ? uri : getPhotoVariantUrl(uri, 'medium')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uploadFraction !== null && <UploadProgress fraction={uploadFraction} />}
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    frame: {
      width: PHOTO_WIDTH,
      maxWidth: '100%',
      alignItems: 'center',
      borderRadius: RADII.card,
      overflow: 'hidden',
      backgroundColor: colors.border,
    },
  });

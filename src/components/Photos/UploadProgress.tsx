import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {useThemedStyles, type Theme} from '../../theme';

interface UploadProgressProps {
  /** In [0, 1]. */
  fraction: number;
}

/** Dims its parent, a photo, and draws a progress bar over it. */
export default function UploadProgress({fraction}: UploadProgressProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(100 * fraction);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View
        accessible
        role="progressbar"
        aria-label={t('photo.uploadProgress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    overlay: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.backdrop,
      pointerEvents: 'none',
    },
    track: {
      width: '60%',
      height: 6,
      borderRadius: 3,
      overflow: 'hidden',
      backgroundColor: colors.white,
    },
    fill: {height: '100%', backgroundColor: colors.accent},
  });

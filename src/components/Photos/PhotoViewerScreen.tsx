import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useState} from 'react';
import {ActivityIndicator, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {SPACING, useTheme} from '../../theme';
import Card from '../shared/Card';
import ErrorNotice from '../shared/ErrorNotice';
import IconButton from '../shared/IconButton';
import ZoomablePhoto from './ZoomablePhoto';

export default function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <View style={[styles.screen, {backgroundColor: colors.black}]}>
      <StatusBar barStyle="light-content" />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.white}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'failed' ? (
        <Card style={styles.failure}>
          <ErrorNotice message={t('photo.loadFailed')} onRetry={() => setStatus('loading')} />
        </Card>
      ) : (
        <ZoomablePhoto
          source={route.params}
          aria-label={t('photo.fullScreen')}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      )}
      <IconButton
        icon={faXmark}
        variant="overlay"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, {top: insets.top + SPACING.sm}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, justifyContent: 'center'},
  failure: {margin: SPACING.gutter},
  closeButton: {position: 'absolute', left: SPACING.gutter},
});

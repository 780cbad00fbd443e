import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {LIMITS} from '@nowish/contract';
import {useWatch} from 'react-hook-form';
import {Image, StyleSheet, View} from 'react-native';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {SPACING, useThemedStyles, type Theme} from '../../theme';
import PhotoSourceSheet from '../Photos/PhotoSourceSheet';
import UploadProgress from '../Photos/UploadProgress';
import RingedAvatar from '../Profile/RingedAvatar';
import AppText from '../shared/AppText';
import FormTextField from '../shared/FormTextField';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import type {ProfileForm} from './useProfileForm';

interface ProfileFieldsProps {
  profileForm: ProfileForm;
}

export default function ProfileFields({profileForm}: ProfileFieldsProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {form, pendingUpload, startUpload, removePhoto} = profileForm;
  const {id} = useCurrentUser();
  const photoSheet = useSheet();
  const [displayName, photoUrl] = useWatch({
    control: form.control,
    name: ['displayName', 'photoUrl'],
  });
  const photoLabel = t(photoUrl ? 'profileForm.changePhoto' : 'profileForm.addPhoto');
  return (
    <>
      <Touchable
        aria-label={photoLabel}
        disabled={!!pendingUpload}
        onPress={() => photoSheet.open()}
        style={styles.photoRow}>
        <View>
          <RingedAvatar user={{id, displayName, photoUrl}}>
            {pendingUpload && (
              <>
                <Image source={{uri: pendingUpload.uri}} style={StyleSheet.absoluteFill} />
                <UploadProgress fraction={pendingUpload.fraction} />
              </>
            )}
          </RingedAvatar>
          <View style={styles.cameraBadge}>
            <Icon icon={faCamera} size={14} color="onAccent" />
          </View>
        </View>
        <View style={styles.photoText}>
          <AppText variant="row" color="accentText">
            {photoLabel}
          </AppText>
          <AppText variant="secondary">{t('profileForm.photoHint')}</AppText>
        </View>
      </Touchable>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profileForm.nameLabel')}
        placeholder={t('profileForm.namePlaceholder')}
        hint={t('profileForm.nameHint')}
        icon={faUser}
        counterMax={LIMITS.displayName.max}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('bio')}
      />
      <FormTextField
        control={form.control}
        name="bio"
        label={t('profileForm.bioLabel')}
        placeholder={t('profileForm.bioPlaceholder')}
        icon={faPen}
        counterMax={LIMITS.bio.max}
        multiline
        minLineCount={2}
      />
      <PhotoSourceSheet
        {...photoSheet.props}
        onSelect={startUpload}
        onRemove={photoUrl ? removePhoto : undefined}
      />
    </>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    photoRow: {flexDirection: 'row', alignItems: 'center', gap: 20, marginBottom: SPACING.sm},
    photoText: {flex: 1, gap: SPACING.xs},
    cameraBadge: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 18,
      borderWidth: 3,
      borderColor: colors.card,
      backgroundColor: colors.accent,
    },
  });

import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../hooks/useTranslation';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import type {AvatarUser} from '../shared/Avatar';
import StatusPill from '../shared/StatusPill';
import Touchable from '../shared/Touchable';
import WordFitText from '../shared/WordFitText';
import RingedAvatar from './RingedAvatar';

interface ProfileIdentityProps {
  /** Null while a user who is not in the store loads. */
  user: AvatarUser | null;
  bio?: string | null;
  sharedPlanCount?: number;
}

const MAX_BIO_LINE_COUNT = 8;
/** The margins of the screen and of this component. */
const NAME_INSET = 4 * SPACING.gutter;

/** A bio of many short lines would push Block and Report far below the screen. */
function formatBio(bio: string): string {
  return bio.split('\n').length > MAX_BIO_LINE_COUNT ? bio.replace(/\n+/g, ' ') : bio;
}

export default function ProfileIdentity({
  user,
  bio,
  sharedPlanCount = 0,
}: ProfileIdentityProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const uri = user?.photoUrl;
  const avatar = <RingedAvatar user={user} />;
  return (
    <View style={styles.identity}>
      <View style={styles.centered}>
        {uri ? (
          <Touchable
            aria-label={t('profile.viewPhoto')}
            onPress={() => navigation.navigate('PhotoViewer', {uri})}>
            {avatar}
          </Touchable>
        ) : (
          avatar
        )}
      </View>
      <View style={styles.text}>
        {user && (
          <WordFitText
            role="heading"
            variant="heading"
            text={user.displayName ?? ''}
            inset={NAME_INSET}
            isCentered
          />
        )}
        {bio ? (
          <AppText color="secondary" isCentered>
            {formatBio(bio)}
          </AppText>
        ) : null}
      </View>
      {sharedPlanCount > 0 && (
        <StatusPill
          label={t('profile.sharedPlans', {count: sharedPlanCount})}
          icon={faUserGroup}
          tone="accent"
          style={styles.centered}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {gap: SPACING.md, paddingHorizontal: SPACING.gutter},
  centered: {alignSelf: 'center'},
  text: {gap: SPACING.xs},
});

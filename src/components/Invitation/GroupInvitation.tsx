import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type {Invitation} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {SPACING} from '../../theme';
import {useGroupName} from '../Groups/useGroupName';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Card from '../shared/Card';
import FailureNotice from '../shared/FailureNotice';
import IconLine from '../shared/IconLine';
import IconTile from '../shared/IconTile';
import InvitationFrame from './InvitationFrame';
import {useAcceptance, type InvitationProps} from './useAcceptance';

interface GroupInvitationProps extends InvitationProps {
  group: NonNullable<Invitation['group']>;
}

export default function GroupInvitation({
  group,
  ...invitation
}: GroupInvitationProps): React.JSX.Element {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const {sendAcceptance, isPending, failure} = useAcceptance(invitation);
  return (
    <InvitationFrame
      reportTarget={{targetType: 'group', user: null, invitationToken: invitation.token}}
      footer={
        <>
          <FailureNotice failure={failure} onRetry={sendAcceptance} />
          <Button
            label={t('invitation.joinGroup')}
            isBusy={isPending}
            isDisabled={isOffline}
            onPress={sendAcceptance}
          />
        </>
      }>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <IconTile icon={faUserGroup} size={72} />
          <AppText variant="chip" color="accentText" isCentered>
            {t('invitation.groupTitle')}
          </AppText>
          <AppText role="heading" variant="wordmark" isCentered style={styles.name}>
            {useGroupName(group.name)}
          </AppText>
          <AppText variant="secondary">
            {t('groups.memberCount', {count: group.memberCount})}
          </AppText>
        </View>
        <IconLine icon={faBell} text={t('invitation.groupPlans')} />
        <IconLine icon={faEye} text={t('invitation.groupVisibility')} />
        <IconLine icon={faRightFromBracket} text={t('invitation.groupLeaving')} />
      </Card>
    </InvitationFrame>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingVertical: SPACING.lg},
  heading: {alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md},
  name: {alignSelf: 'stretch'},
});

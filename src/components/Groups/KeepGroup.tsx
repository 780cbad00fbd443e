import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {isGroupOfferPeriod} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectNowMs} from '../../store/device/selectors';
import {joinGroup} from '../../store/groups/requests';
import {getToneBackground, SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import NewGroupSheet from './NewGroupSheet';
import {useGroupName} from './useGroupName';

interface KeepGroupProps {
  plan: StoredPlan;
}

/** The lower part of an ended plan's card. It renders nothing outside the offer. */
export default function KeepGroup({plan}: KeepGroupProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const isOfferPeriod = useAppSelector(state => isGroupOfferPeriod(plan, selectNowMs(state)));
  const isOffline = useAppSelector(selectIsOffline);
  const join = useCommand(joinGroup, {scope: plan.id});
  const nameSheet = useSheet('keepGroup');
  const name = useGroupName(plan.groupOffer?.groupName);
  if (!plan.groupOffer || !isOfferPeriod) return null;

  const {groupId, isAccepted} = plan.groupOffer;
  const pendingStep = groupId ? 'named' : 'unnamed';
  const step = isAccepted ? 'accepted' : pendingStep;

  function handlePress(): void {
    if (!groupId) return nameSheet.open();
    const openGroup = (): void => navigation.navigate('Group', {groupId});
    if (isAccepted) openGroup();
    else join.run({groupId}, {onSuccess: () => navigation.isFocused() && openGroup()});
  }

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="sheetTitle" isCentered>
        {t(`groups.offer.${step}.title`, {name})}
      </AppText>
      <AppText variant="secondary" isCentered>
        {t(`groups.offer.${step}.message`, {name})}
      </AppText>
      <Button
        label={t(isAccepted ? 'groups.open' : 'groups.keep')}
        icon={faUserGroup}
        variant={isAccepted ? 'accentOutlined' : 'filled'}
        isBusy={join.isPending}
        isDisabled={isOffline && !isAccepted}
        onPress={handlePress}
        style={styles.button}
      />
      <NewGroupSheet {...nameSheet.props} sourcePlanId={plan.id} />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    section: {
      gap: SPACING.xs,
      padding: SPACING.gutter,
      borderTopWidth: SIZES.hairline,
      borderTopColor: colors.border,
      backgroundColor: getToneBackground(colors, 'accent'),
    },
    button: {marginTop: SPACING.sm},
  });

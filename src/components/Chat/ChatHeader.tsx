import {isolateText} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanStatusLabel} from '../../hooks/usePlanStatus';
import {useTranslation} from '../../hooks/useTranslation';
import {CATEGORY_EMOJI, MaxFontScaleContext, PINNED_MAX_FONT_SCALE, SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import OfflineBanner from '../AppShell/OfflineBanner';
import AppText from '../shared/AppText';
import Divider from '../shared/Divider';
import IconTile from '../shared/IconTile';
import ScreenHeader from '../shared/ScreenHeader';
import Touchable from '../shared/Touchable';
import ChatMenu from './ChatMenu';

interface ChatHeaderProps {
  plan: StoredPlan;
  onOpenPlan: () => void;
}

export default function ChatHeader({plan, onOpenPlan}: ChatHeaderProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const statusLabel = usePlanStatusLabel(plan);
  const isLive = useIsPlanLive(plan);
  const pitch = plan.pitch || t('planDetail.removedPitch');
  const details = [
    isolateText(plan.place.name),
    t('attendance.goingCount', {count: plan.goingCount}),
  ].filter(Boolean);
  return (
    <>
      <ScreenHeader
        onBack={() => navigation.goBack()}
        actions={<ChatMenu planId={plan.id} onOpenPlan={onOpenPlan} />}>
        <Touchable
          aria-label={t('chat.openPlan', {pitch})}
          onPress={onOpenPlan}
          style={styles.summary}>
          <IconTile
            icon={CATEGORY_EMOJI[plan.category]}
            size={40}
            tone={isLive ? 'accent' : 'muted'}
          />
          <View style={styles.titles}>
            <AppText variant="button" numberOfLines={1}>
              {pitch}
            </AppText>
            <AppText variant="caption" numberOfLines={1}>
              <AppText
                variant="caption"
                color={isLive ? 'accentText' : 'secondary'}
                style={styles.status}>
                {statusLabel}
              </AppText>
              {details.map(detail => ` · ${detail}`).join('')}
            </AppText>
          </View>
        </Touchable>
      </ScreenHeader>
      <Divider />
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
        <OfflineBanner />
      </MaxFontScaleContext>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: SPACING.sm},
  titles: {flex: 1},
  status: {fontWeight: '600'},
});

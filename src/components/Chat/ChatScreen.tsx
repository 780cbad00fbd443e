import {memo, useCallback, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {selectOpenChat} from '../../store/chat/selectors';
import {chatBlurred, chatFocused, chatUnmounted} from '../../store/chat/slice';
import {useThemedStyles, type Theme} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import PlanLoader from '../PlanDetail/PlanLoader';
import Screen from '../shared/Screen';
import ChatFooter from './ChatFooter';
import ChatHeader from './ChatHeader';
import Conversation from './Conversation';

interface ChatLayoutProps {
  plan: StoredPlan;
  openPlan: (method: 'push') => void;
}

const ChatLayout = memo(function ChatLayout({plan, openPlan}: ChatLayoutProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <Screen
      surface="card"
      header={<ChatHeader plan={plan} onOpenPlan={() => openPlan('push')} />}
      footer={plan.rsvpState === 'going' && <ChatFooter plan={plan} />}
      contentStyle={styles.conversation}>
      <Conversation plan={plan} />
    </Screen>
  );
});

export default function ChatScreen({navigation, route}: ScreenProps<'Chat'>): React.JSX.Element {
  const {planId} = route.params;
  const dispatch = useAppDispatch();
  const isAccessLost = useAppSelector(state => {
    const openChat = selectOpenChat(state);
    return openChat?.planId === planId && openChat.isAccessLost;
  });

  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    dispatch(chatFocused(planId));
    return () => void dispatch(chatBlurred(planId));
  }, [dispatch, isVisible, planId]);
  useEffect(() => () => void dispatch(chatUnmounted(planId)), [dispatch, planId]);

  const openPlan = useCallback(
    (method: 'push' | 'replace') => {
      const {name, params} = navigation.getState().routes.at(-2) ?? {};
      if (name === 'PlanDetail' && params && 'planId' in params && params.planId === planId)
        navigation.goBack();
      else navigation[method]('PlanDetail', {planId});
    },
    [navigation, planId],
  );

  useEffect(() => {
    if (isAccessLost) openPlan('replace');
  }, [isAccessLost, openPlan]);

  return (
    <PlanLoader
      key={planId}
      planId={planId}
      renderScreen={plan => <ChatLayout plan={plan} openPlan={openPlan} />}
    />
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({conversation: {backgroundColor: colors.background}});

import ChatScreen from '../../components/Chat/ChatScreen';
import ChatListScreen from '../../components/ChatList/ChatListScreen';
import NotificationsScreen from '../../components/Notifications/NotificationsScreen';
import type {ScreenRegistry} from '../routes';

export const chatScreens: ScreenRegistry = {
  Chats: {component: ChatListScreen},
  Chat: {component: ChatScreen},
  Notifications: {component: NotificationsScreen},
};

import AvailabilityMatchScreen from '../components/Availability/AvailabilityMatchScreen';
import ChatScreen from '../components/Chat/ChatScreen';
import ChatListScreen from '../components/ChatList/ChatListScreen';
import CityPickerScreen from '../components/CityPicker/CityPickerScreen';
import ExploreScreen from '../components/Explore/ExploreScreen';
import GroupMembersScreen from '../components/Groups/GroupMembersScreen';
import GroupScreen from '../components/Groups/GroupScreen';
import InvitationScreen from '../components/Invitation/InvitationScreen';
import LegalDocumentScreen from '../components/Legal/LegalDocumentScreen';
import ModerationLogScreen from '../components/Moderation/ModerationLogScreen';
import ModerationQueueScreen from '../components/Moderation/ModerationQueueScreen';
import ModerationReportScreen from '../components/Moderation/ModerationReportScreen';
import NotificationsScreen from '../components/Notifications/NotificationsScreen';
import PeopleScreen from '../components/People/PeopleScreen';
import PhotoViewerScreen from '../components/Photos/PhotoViewerScreen';
import PlacePickerScreen from '../components/PlacePicker/PlacePickerScreen';
import AttendeesScreen from '../components/PlanDetail/AttendeesScreen';
import PlanDetailScreen from '../components/PlanDetail/PlanDetailScreen';
import PlanFormScreen from '../components/PlanForm/PlanFormScreen';
import ProfileScreen from '../components/Profile/ProfileScreen';
import EditProfileScreen from '../components/ProfileForm/EditProfileScreen';
import ProfileSetupScreen from '../components/ProfileSetup/ProfileSetupScreen';
import AboutScreen from '../components/Settings/AboutScreen';
import BlockedPeopleScreen from '../components/Settings/BlockedPeopleScreen';
import NearbyAlertsScreen from '../components/Settings/NearbyAlertsScreen';
import RecentPeopleScreen from '../components/Settings/RecentPeopleScreen';
import SettingsScreen from '../components/Settings/SettingsScreen';
import CodeEntryScreen from '../components/SignIn/CodeEntryScreen';
import EmailEntryScreen from '../components/SignIn/EmailEntryScreen';
import WelcomeScreen from '../components/Welcome/WelcomeScreen';
import type {SessionPhase} from '../store/session/selectors';
import type {ScreenRegistry} from './routes';

// From iOS 26, a rightward drag anywhere closes a screen, which would cancel the screen's own drag.
const EDGE_GESTURE_OPTIONS = {fullScreenGestureEnabled: false};

export const SCREENS_BY_PHASE: Record<Exclude<SessionPhase, 'restoring'>, ScreenRegistry> = {
  guest: {
    Welcome: {component: WelcomeScreen},
    EmailEntry: {component: EmailEntryScreen},
    CodeEntry: {component: CodeEntryScreen},
    LegalDocument: {component: LegalDocumentScreen},
  },
  profileSetup: {
    ProfileSetup: {component: ProfileSetupScreen},
  },
  member: {
    Explore: {component: ExploreScreen},
    AvailabilityMatch: {component: AvailabilityMatchScreen, options: {animation: 'fade'}},
    CityPicker: {component: CityPickerScreen, options: {animation: 'slide_from_bottom'}},

    PlanForm: {component: PlanFormScreen, options: {animation: 'fade_from_bottom'}},
    PlacePicker: {component: PlacePickerScreen, options: EDGE_GESTURE_OPTIONS},
    PlanDetail: {component: PlanDetailScreen},
    Attendees: {component: AttendeesScreen},
    Invitation: {component: InvitationScreen},

    Chats: {component: ChatListScreen},
    Chat: {component: ChatScreen, options: EDGE_GESTURE_OPTIONS},
    Notifications: {component: NotificationsScreen},
    PhotoViewer: {
      component: PhotoViewerScreen,
      options: {...EDGE_GESTURE_OPTIONS, animation: 'fade'},
    },

    People: {component: PeopleScreen},
    Profile: {component: ProfileScreen},
    EditProfile: {component: EditProfileScreen},
    Group: {component: GroupScreen},
    GroupMembers: {component: GroupMembersScreen},
    Settings: {component: SettingsScreen},
    NearbyAlerts: {component: NearbyAlertsScreen},
    BlockedPeople: {component: BlockedPeopleScreen},
    RecentPeople: {component: RecentPeopleScreen},
    About: {component: AboutScreen},
    LegalDocument: {component: LegalDocumentScreen},
    ModerationQueue: {component: ModerationQueueScreen},
    ModerationReport: {component: ModerationReportScreen},
    ModerationLog: {component: ModerationLogScreen},
  },
};

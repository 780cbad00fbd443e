import LegalDocumentScreen from '../../components/Legal/LegalDocumentScreen';
import ModerationLogScreen from '../../components/Moderation/ModerationLogScreen';
import ModerationQueueScreen from '../../components/Moderation/ModerationQueueScreen';
import PeopleScreen from '../../components/People/PeopleScreen';
import ProfileScreen from '../../components/Profile/ProfileScreen';
import EditProfileScreen from '../../components/ProfileForm/EditProfileScreen';
import ProfileSetupScreen from '../../components/ProfileSetup/ProfileSetupScreen';
import AboutScreen from '../../components/Settings/AboutScreen';
import BlockedPeopleScreen from '../../components/Settings/BlockedPeopleScreen';
import NearbyAlertsScreen from '../../components/Settings/NearbyAlertsScreen';
import RecentPeopleScreen from '../../components/Settings/RecentPeopleScreen';
import SettingsScreen from '../../components/Settings/SettingsScreen';
import CodeEntryScreen from '../../components/SignIn/CodeEntryScreen';
import EmailEntryScreen from '../../components/SignIn/EmailEntryScreen';
import WelcomeScreen from '../../components/Welcome/WelcomeScreen';
import type {ScreenRegistry} from '../routes';

export const guestScreens: ScreenRegistry = {
  Welcome: {component: WelcomeScreen},
  EmailEntry: {component: EmailEntryScreen},
  CodeEntry: {component: CodeEntryScreen},
  LegalDocument: {component: LegalDocumentScreen},
};

export const profileSetupScreens: ScreenRegistry = {
  ProfileSetup: {component: ProfileSetupScreen},
};

export const accountScreens: ScreenRegistry = {
  People: {component: PeopleScreen},
  Profile: {component: ProfileScreen},
  EditProfile: {component: EditProfileScreen},
  Settings: {component: SettingsScreen},
  NearbyAlerts: {component: NearbyAlertsScreen},
  BlockedPeople: {component: BlockedPeopleScreen},
  RecentPeople: {component: RecentPeopleScreen},
  About: {component: AboutScreen},
  LegalDocument: {component: LegalDocumentScreen},
  ModerationQueue: {component: ModerationQueueScreen},
  ModerationLog: {component: ModerationLogScreen},
};

import type {Migration} from 'kysely';
import * as places from './001_places';
import * as accounts from './002_accounts';
import * as media from './003_media';
import * as plans from './004_plans';
import * as chat from './005_chat';
import * as notifications from './006_notifications';
import * as moderation from './007_moderation';
import * as people from './008_people';
import * as planSearch from './009_plan_search';
import * as historyAndCountries from './010_history_and_countries';
import * as rsvpStateIndex from './011_rsvp_state_index';
import * as dropRsvpUserIndex from './012_drop_rsvp_user_index';
import * as sessions from './013_sessions';
import * as planAccess from './014_plan_access';
import * as chatChanges from './015_chat_changes';
import * as notificationTypes from './016_notification_types';
import * as reportEvidence from './017_report_evidence';
import * as placeSearch from './018_place_search';
import * as eventLog from './019_event_log';
import * as eventLogReads from './020_event_log_reads';

/** Applied in name order. Static imports keep them inside a bundled build. */
export const migrations: Record<string, Migration> = {
  '001_places': places,
  '002_accounts': accounts,
  '003_media': media,
  '004_plans': plans,
  '005_chat': chat,
  '006_notifications': notifications,
  '007_moderation': moderation,
  '008_people': people,
  '009_plan_search': planSearch,
  '010_history_and_countries': historyAndCountries,
  '011_rsvp_state_index': rsvpStateIndex,
  '012_drop_rsvp_user_index': dropRsvpUserIndex,
  '013_sessions': sessions,
  '014_plan_access': planAccess,
  '015_chat_changes': chatChanges,
  '016_notification_types': notificationTypes,
  '017_report_evidence': reportEvidence,
  '018_place_search': placeSearch,
  '019_event_log': eventLog,
  '020_event_log_reads': eventLogReads,
};

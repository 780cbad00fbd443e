import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faCalendarXmark} from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import {faChair} from '@fortawesome/free-solid-svg-icons/faChair';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {faEnvelopeOpen} from '@fortawesome/free-solid-svg-icons/faEnvelopeOpen';
import {faHand} from '@fortawesome/free-solid-svg-icons/faHand';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faThumbtack} from '@fortawesome/free-solid-svg-icons/faThumbtack';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import type {NotificationType} from '@nowish/contract';
import type {Tone} from '../../theme';
import type {IconDefinition} from '../shared/Icon';

export const NOTIFICATION_TILES: Record<NotificationType, {icon: IconDefinition; tone?: Tone}> = {
  plan_joined: {icon: faUserPlus},
  attendee_left: {icon: faUserMinus, tone: 'muted'},
  join_requested: {icon: faHand},
  join_approved: {icon: faCircleCheck},
  removed_from_plan: {icon: faCalendarXmark, tone: 'muted'},
  plan_updated: {icon: faPen},
  plan_cancelled: {icon: faCalendarXmark, tone: 'danger'},
  plan_reminder: {icon: faClock},
  plan_invitation: {icon: faEnvelopeOpen},
  plan_link_reset: {icon: faLink, tone: 'muted'},
  minimum_reached: {icon: faCircleCheck},
  minimum_lost: {icon: faUserMinus, tone: 'danger'},
  minimum_not_reached: {icon: faHourglassHalf, tone: 'danger'},
  series_stopped: {icon: faRepeat, tone: 'muted'},
  chat_message: {icon: faComment},
  message_pinned: {icon: faThumbtack},
  group_invitation: {icon: faUserGroup},
  group_member_joined: {icon: faUserGroup},
  group_link_reset: {icon: faLink, tone: 'muted'},
  capacity_available: {icon: faChair},
  nearby_plan: {icon: faLocationDot},
  availability_match: {icon: faBolt},
  plan_removed: {icon: faShieldHalved, tone: 'danger'},
  message_removed: {icon: faShieldHalved, tone: 'danger'},
  profile_reset: {icon: faShieldHalved, tone: 'danger'},
  group_name_reset: {icon: faShieldHalved, tone: 'danger'},
};

import {accountEndpoints} from './accountEndpoints';
import {attendanceEndpoints} from './attendanceEndpoints';
import {authEndpoints} from './authEndpoints';
import {availabilityEndpoints} from './availabilityEndpoints';
import {chatEndpoints} from './chatEndpoints';
import {groupEndpoints} from './groupEndpoints';
import {invitationEndpoints} from './invitationEndpoints';
import {legalEndpoints} from './legalEndpoints';
import {mediaEndpoints} from './mediaEndpoints';
import {moderationEndpoints} from './moderationEndpoints';
import {notificationEndpoints} from './notificationEndpoints';
import {peopleEndpoints} from './peopleEndpoints';
import {placeEndpoints} from './placeEndpoints';
import {planEndpoints} from './planEndpoints';

/** The JSON API. The server registers its routes from this table and the app builds its requests from it. */
export const endpoints = {
  ...authEndpoints,
  ...accountEndpoints,
  ...planEndpoints,
  ...attendanceEndpoints,
  ...groupEndpoints,
  ...invitationEndpoints,
  ...chatEndpoints,
  ...mediaEndpoints,
  ...notificationEndpoints,
  ...availabilityEndpoints,
  ...peopleEndpoints,
  ...moderationEndpoints,
  ...placeEndpoints,
  ...legalEndpoints,
};

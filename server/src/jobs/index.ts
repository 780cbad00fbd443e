import {joinConfirmationJob} from '../landing/plan/joinConfirmation';
import {accountJobs} from '../modules/account/jobs';
import {authJobs} from '../modules/auth/jobs';
import {availabilityJobs} from '../modules/availability/jobs';
import {chatJobs} from '../modules/chat/jobs';
import {mediaJobs} from '../modules/media/jobs';
import {moderationJobs} from '../modules/moderation/jobs';
import {notificationJobs} from '../modules/notifications/jobs';
import {placeJobs} from '../modules/places/meetingPoints';
import {planJobs} from '../modules/plans/jobs';
import type {Job} from './jobQueue';

export const jobs: readonly Job[] = [
  ...authJobs,
  ...planJobs,
  ...chatJobs,
  ...placeJobs,
  ...mediaJobs,
  ...notificationJobs,
  ...availabilityJobs,
  ...moderationJobs,
  ...accountJobs,
  joinConfirmationJob,
];

import {endpoints, HOUR_MS, type PlanDetail} from '@nowish/contract';
import {randomUUID} from 'node:crypto';
import type {ApiUser} from '../support';
import {LONG_NAME, LONG_PITCH, test as baseTest} from './memberData';

export interface GameData {
  /** The host of `weeklyPlan`, and of an ended plan whose wrap-up is on offer. */
  user: ApiUser;
  /** Below its minimum, with a guest, an invitee and a request. */
  weeklyPlan: PlanDetail;
  /** The link of a group that `user` has not joined. */
  groupUrl: string;
}

export const test = baseTest.extend<{gameData: GameData}>({
  gameData: async ({server, host: user, member, createUser, createPlan}, use) => {
    const invitee = await createUser({displayName: 'Bartholomew Featherstonehaugh'});
    const requester = await createUser({displayName: LONG_NAME});
    const endedPlan = await createPlan(user, {pitch: LONG_PITCH, attendees: [member, invitee]});
    await server.advanceClock(4 * HOUR_MS);

    const weeklyPlan = await createPlan(user, {
      previousPlanId: endedPlan.id,
      audience: 'approval',
      details: '$150 each for the pitch.\nBring a dark and a white shirt.',
      capacity: 10,
      minimumCount: 8,
      maxGuestCount: 2,
      isWeekly: true,
    });
    const params = {planId: weeklyPlan.id};
    await member.call(endpoints.joinPlan, {params, body: {guestCount: 1}});
    await requester.call(endpoints.createJoinRequest, {
      params,
      body: {note: 'Bringing my brothers, we’re all rusty', guestCount: 2},
    });
    const {id: groupId} = await member.call(endpoints.createGroup, {
      body: {clientId: randomUUID(), name: 'Thursday football'},
    });
    const link = await member.call(endpoints.createGroupLink, {params: {groupId}});
    await use({user, weeklyPlan, groupUrl: link.url});
  },
});

import {endpoints, HOUR_MS, MINUTE_MS, type PlanDetail} from '@nowish/contract';
import {createPhotoFile, createPlace, test as baseTest, type ApiUser} from '../support';

export const LONG_NAME = 'Maximiliano Fernández Etchever';
export const LONG_PITCH =
  'Five-a-side behind the athletics track, goalkeeper desperately needed, beginners welcome, and somebody please remember the ball this time!';
const LONG_PLACE_NAME = 'Pista Oficial de Atletismo Darwin Piñeyrúa, north entrance';

export interface MemberData {
  /** A moderator with past and live plans, unread chats, a blocked person and a waiting report. */
  user: ApiUser;
  hostedPlan: PlanDetail;
  /** A plan that `user` has not joined, with text close to the length limits. */
  otherPlan: PlanDetail;
  /** The link of an Ask to join plan outside the search area. */
  invitationUrl: string;
}

export const test = baseTest.extend<{memberData: MemberData}>({
  memberData: async ({server, city, createUser, createPlan}, use) => {
    const bio = 'New in town. Always up for good coffee and a bad game of tennis.';
    const user = await createUser({displayName: 'Ava T', bio, isModerator: true});
    const longNameUser = await createUser({displayName: LONG_NAME, bio});
    const attendee = await createUser({displayName: 'Sofi M'});
    const blockedUser = await createUser({displayName: 'Bartholomew Featherstonehaugh'});
    await createPlan(user, {
      pitch: 'Doubles, any level',
      category: 'sports',
      attendees: [longNameUser, blockedUser],
    });
    await server.advanceClock(4 * HOUR_MS);

    const hostedPlan = await createPlan(user, {capacity: 6, attendees: [longNameUser, attendee]});
    await createPlan(attendee, {
      pitch: 'Pub quiz team needs a history nerd',
      category: 'nightlife',
      attendees: [user, longNameUser],
    });
    const otherPlan = await createPlan(longNameUser, {
      pitch: LONG_PITCH,
      category: 'sports',
      capacity: 50,
      place: {...createPlace(city, -0.5, -0.8), name: LONG_PLACE_NAME},
      startAt: server.getTimestamp(20 * MINUTE_MS),
      attendees: [attendee],
    });
    const photoUrl = await attendee.uploadPhoto((await createPhotoFile(400, 200)).buffer);
    await user.sendMessages(hostedPlan.id, 'First one there grabs a table');
    await attendee.sendMessages(hostedPlan.id, {photoUrl});
    await longNameUser.sendMessages(hostedPlan.id, 'Save me a seat!');
    await blockedUser.call(endpoints.createReport, {
      body: {targetType: 'plan', targetId: otherPlan.id, reason: 'Spam or scam'},
    });
    await user.call(endpoints.blockUser, {params: {userId: blockedUser.id}});
    const {id: planId} = await createPlan(attendee, {
      audience: 'approval',
      maxGuestCount: 2,
      place: {...createPlace(city, 60), name: LONG_PLACE_NAME},
    });
    const link = await attendee.call(endpoints.createPlanLink, {params: {planId}});
    await use({user, hostedPlan, otherPlan, invitationUrl: link.url});
  },
});

import {endpoints, HOUR_MS, LIMITS, type Category, type Plan} from '@nowish/contract';
import {randomUUID} from 'node:crypto';
import type {ApiUser} from '../api/ApiUser';
import {MONTEVIDEO_POSITION} from '../fakes/FakeDevice';
import {ignoreConflict} from './conflicts';
import type {DemoGroup, DemoPlan} from './DemoPlan';
import type {PersonKey} from './people';
import type {DemoUsers} from './seedPeople';

const FREE_PEOPLE: [PersonKey, Category[]][] = [
  ['marian', ['coffee', 'sports']],
  ['cami', ['coffee', 'nightlife']],
  ['omar', ['coffee', 'other']],
  ['paula', ['coffee', 'sports', 'nightlife']],
];

function getLinkParams({url}: {url: string}): {token: string} {
  return {token: url.slice(url.lastIndexOf('/') + 1)};
}

/** Returns the id of the owner's group of that name, which it creates if it is missing. */
export async function seedGroup(
  users: DemoUsers,
  owner: ApiUser,
  {name, members}: DemoGroup,
): Promise<string> {
  const existingGroup = (await owner.call(endpoints.listOwnGroups)).items.find(
    group => group.name === name,
  );
  if (existingGroup) return existingGroup.id;
  const {id: groupId} = await owner.call(endpoints.createGroup, {
    body: {clientId: randomUUID(), name},
  });
  const params = getLinkParams(await owner.call(endpoints.createGroupLink, {params: {groupId}}));
  for (const personKey of members)
    await users[personKey]
      ?.call(endpoints.acceptInvitation, {params, body: {}})
      .catch(ignoreConflict);
  return groupId;
}

/** Seats the attendees in the way that the plan's audience requires, and returns everyone going. */
export async function seedAttendees(
  users: DemoUsers,
  host: ApiUser,
  plan: Plan,
  {people: [hostKey, ...attendeeKeys], guestCounts, joinNotes = {}}: DemoPlan,
): Promise<DemoUsers> {
  const params = {planId: plan.id};

  async function seatAttendee(attendee: ApiUser, guestCount?: number): Promise<Plan | null> {
    const body = {guestCount};
    if (plan.audience === 'public') return attendee.call(endpoints.joinPlan, {params, body});
    const linkParams = getLinkParams(await host.call(endpoints.createPlanLink, {params}));
    const invitation = await attendee.call(endpoints.acceptInvitation, {params: linkParams, body});
    if (!invitation.plan?.hasJoinRequest) return invitation.plan;
    return host.call(endpoints.approveJoinRequest, {params: {...params, userId: attendee.id}});
  }

  const attendees: DemoUsers = {[hostKey]: host};
  for (const personKey of attendeeKeys) {
    const attendee = users[personKey];
    if (attendee && (await seatAttendee(attendee, guestCounts?.[personKey]).catch(ignoreConflict)))
      attendees[personKey] = attendee;
  }
  for (const [personKey, note] of Object.entries(joinNotes))
    await users[personKey as PersonKey]
      ?.call(endpoints.createJoinRequest, {params, body: {note}})
      .catch(ignoreConflict);
  return attendees;
}

/** Runs after the plans, because posting or joining one ends an availability. */
export async function seedAvailability(users: DemoUsers): Promise<void> {
  const {lat, lng} = MONTEVIDEO_POSITION;
  const endsAt = new Date(Date.now() + LIMITS.availability.maxHours * HOUR_MS).toISOString();
  for (const [personKey, categories] of FREE_PEOPLE)
    await users[personKey]?.call(endpoints.setAvailability, {body: {categories, endsAt, lat, lng}});
}

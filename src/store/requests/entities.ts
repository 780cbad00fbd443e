import type {Plan, UserSummary} from '@nowish/contract';
import {createAction} from '@reduxjs/toolkit';

export interface Entities {
  plans: Plan[];
  users: UserSummary[];
}

function collectEntities(value: unknown, entities: Entities): Entities {
  if (typeof value !== 'object' || value === null) return entities;
  if ('pitch' in value && 'attendees' in value) entities.plans.push(value as Plan);
  if ('photoUrl' in value && 'displayName' in value && value.displayName !== null)
    entities.users.push(value as UserSummary);
  for (const member of Object.values(value)) collectEntities(member, entities);
  return entities;
}

/** Merges the plans and users at any depth of a response or an event into the normalised slices. */
export const entitiesReceived = createAction('requests/entitiesReceived', (value: unknown) => ({
  payload: collectEntities(value, {plans: [], users: []}),
}));

import {OUTSIDER_FIELDS} from '@nowish/contract';
import {z} from 'zod';
import type {StoredPlan} from '../../types/StoredPlan';

const firstFormatSchema = z.object({byId: z.record(z.string(), z.looseObject({}))});

const ADDED_FIELDS: Partial<StoredPlan> = {
  ...OUTSIDER_FIELDS,
  details: null,
  audience: 'public',
  accessLevel: 'full',
  utcOffsetMin: null,
  minimumCount: null,
  maxGuestCount: 0,
  isWeekly: false,
  guestCounts: {},
};

/** Converts format version 1, which also held the plans that the user was removed from. */
export function migratePlans(data: unknown): unknown {
  const entries = Object.entries(firstFormatSchema.parse(data).byId)
    .filter(([, plan]) => plan.rsvpState !== 'removed')
    .map(([planId, plan]) => [planId, {...ADDED_FIELDS, ...plan}] as const);
  return {byId: Object.fromEntries(entries)};
}

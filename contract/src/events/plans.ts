import {z} from 'zod';
import {searchAreaSchema} from '../schemas/common';
import {planIdsSchema, type PlanDetail, type PlanPin} from '../schemas/plans';

export const planClientEventSchemas = {
  /** Replaces the area whose pins `plans_changed` carries. */
  subscribe_area: searchAreaSchema,
  /** Replaces the plans that `plans_changed` carries whole, wherever they are. */
  subscribe_plans: z.object({
    planIds: planIdsSchema,
    /** By plan id; 0 for a plan that the client does not hold. Each is sent if its version differs. */
    versions: z.record(z.string(), z.int()).optional(),
  }),
};

export interface PlanChanges {
  /** The changed plans that the user may see. One without a pin is cancelled or has ended. */
  planIds: string[];
  pins: PlanPin[];
  plans: PlanDetail[];
  /** The plans to which the user has lost access. */
  unavailablePlanIds: string[];
}

export interface PlanSocketEvents {
  plans_changed: (changes: PlanChanges) => void;
  /** The user's RSVP changed, on any device or by another user's action. `plan` is null without access. */
  rsvp_changed: (payload: {planId: string; plan: PlanDetail | null}) => void;
}

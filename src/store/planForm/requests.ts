import type {
  Coordinates,
  PageRequest,
  PlaceSearchQuery,
  PlanDetail,
  ReverseGeocodeResult,
} from '@nowish/contract';
import type {Services} from '../../services/createServices';
import type {CompletePlanFormValues} from '../../types/PlanFormValues';
import {PLAN_CHANGE_OPTIONS} from '../plans/requests';
import {createRequest} from '../requests/createRequest';
import {
  getChangedFields,
  getEditsSinceCreation,
  resolvePlanFields,
  type EditablePlan,
  type SubmissionContext,
} from './draftRules';
import {generatePlaceName} from './placeRules';

interface Submission {
  values: CompletePlanFormValues;
  /** Describes `values.place`. Without it, the request fetches one first. */
  geocode?: ReverseGeocodeResult;
  /** The draft that a success deletes. */
  draftKey?: string;
}

async function getSubmissionContext(
  {geoService, clock, i18n}: Services,
  submission: Submission,
): Promise<SubmissionContext> {
  const geocode = submission.geocode ?? (await geoService.reverseGeocode(submission.values.place));
  return {
    generatedPlaceName: generatePlaceName(geocode.nearestName, i18n.t),
    timeZone: geocode.timeZone,
    nowMs: clock.getNowMs(),
  };
}

export const reverseGeocode = createRequest(
  'planForm/reverseGeocode',
  ({geoService}, point: Coordinates) => geoService.reverseGeocode(point),
);

export const searchPlaces = createRequest(
  'planForm/searchPlaces',
  ({geoService}, query: PageRequest<PlaceSearchQuery>) => geoService.searchPlaces(query),
);

/** Results in one live plan with the submitted values, whichever earlier attempts reached the server. */
export const postPlan = createRequest(
  'planForm/post',
  async (services, submission: Submission & {clientId: string}): Promise<PlanDetail> => {
    const {planService} = services;
    const context = await getSubmissionContext(services, submission);
    const fields = resolvePlanFields(submission.values, context);
    let plan = await planService.createPlan({...fields, clientId: submission.clientId});
    // An earlier attempt created a plan that has since closed. Its id is a clientId that a retry derives again.
    while (plan.status === 'ended' || plan.status === 'cancelled')
      plan = await planService.createPlan({...fields, clientId: plan.id});
    const edits = getEditsSinceCreation(plan, submission.values, context);
    return Object.keys(edits).length > 0 ? planService.updatePlan(plan.id, edits) : plan;
  },
  PLAN_CHANGE_OPTIONS,
);

export const savePlanEdit = createRequest(
  'planForm/saveEdit',
  async (
    services,
    {plan, ...submission}: Submission & {plan: EditablePlan},
  ): Promise<PlanDetail> => {
    const context = await getSubmissionContext(services, submission);
    return services.planService.updatePlan(
      plan.id,
      getChangedFields(plan, submission.values, context),
    );
  },
  PLAN_CHANGE_OPTIONS,
);

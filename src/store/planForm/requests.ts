import {endpoints, isPlanLive, type PlanDetail, type ReverseGeocodeResult} from '@nowish/contract';
import type {Services} from '../../services/createServices';
import type {CompletePlanFormValues} from '../../types/PlanFormValues';
import {getSupportedTimeZone} from '../../utils/timeZone';
import {createRequest} from '../requests/createRequest';
import {
  getChangedFields,
  getEditsSinceCreation,
  isSamePlan,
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

interface PostSubmission extends Submission {
  clientId: string;
  earlierAttemptCount: number;
  /** The pitch of each attempt since the form opened. */
  submittedPitches: string[];
}

async function getSubmissionContext(
  {apiClient, clock, i18n}: Services,
  submission: Submission,
): Promise<SubmissionContext> {
  const {lat, lng} = submission.values.place;
  const geocode =
    submission.geocode ?? (await apiClient.request(endpoints.reverseGeocode, {lat, lng}));
  return {
    generatedPlaceName: generatePlaceName(geocode.nearestName, i18n.t),
    timeZone: getSupportedTimeZone(geocode),
    nowMs: clock.getNowMs(),
  };
}

/** Results in one live plan with the submitted values, whichever earlier attempts reached the server. */
export const postPlan = createRequest(
  'planForm/post',
  async (services, submission: PostSubmission): Promise<PlanDetail> => {
    const {apiClient} = services;
    const context = await getSubmissionContext(services, submission);
    const fields = resolvePlanFields(submission.values, context);
    let plan = await apiClient.request(endpoints.createPlan, {
      ...fields,
      clientId: submission.clientId,
    });
    // Each earlier attempt may have created a different plan, or one that has since closed. Its id is
    // a clientId that a retry derives again.
    for (let index = 0; index < submission.earlierAttemptCount; index++) {
      if (isPlanLive(plan, context.nowMs) && isSamePlan(plan, fields, submission.submittedPitches))
        break;
      plan = await apiClient.request(endpoints.createPlan, {...fields, clientId: plan.id});
    }
    const edits = getEditsSinceCreation(plan, submission.values, context);
    return Object.keys(edits).length > 0
      ? apiClient.request(endpoints.updatePlan, {planId: plan.id, ...edits})
      : plan;
  },
);

export const savePlanEdit = createRequest(
  'planForm/saveEdit',
  async (
    services,
    {plan, ...submission}: Submission & {plan: EditablePlan},
  ): Promise<PlanDetail> => {
    const context = await getSubmissionContext(services, submission);
    return services.apiClient.request(endpoints.updatePlan, {
      planId: plan.id,
      ...getChangedFields(plan, submission.values, context),
    });
  },
);

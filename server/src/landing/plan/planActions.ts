import {
  arrivalStatusSchema,
  createQueryNumberSchema,
  getGroupShareUrl,
  groupCreationSchema,
  groupParamsSchema,
  idSchema,
  isApprovalRequired,
  joinRequestInputSchema,
  outgoingMessageSchema,
  reactionEmojiSchema,
  sequenceNumberSchema,
  userParamsSchema,
} from '@nowish/contract';
import {NIL, v5 as createNameBasedUuid} from 'uuid';
import {z} from 'zod';
import {deleteMessage} from '../../modules/chat/messageRemoval';
import {sendMessage} from '../../modules/chat/messageWriter';
import {pinMessage} from '../../modules/chat/pinning';
import {setReaction} from '../../modules/chat/reactions';
import {updateChat} from '../../modules/chat/service';
import {createGroup, joinGroup} from '../../modules/groups/service';
import {joinPlan, leavePlan, setArrivalStatus} from '../../modules/plans/attendance';
import {createCapacityAlert, deleteCapacityAlert} from '../../modules/plans/capacityAlerts';
import {stopOwnInvitations} from '../../modules/plans/invitees';
import {
  approveJoinRequest,
  createJoinRequest,
  declineJoinRequest,
  withdrawJoinRequest,
} from '../../modules/plans/joinRequests';
import {getVisiblePlan} from '../../modules/plans/planDetail';
import {parseForm, type PageContext} from '../pageContext';
import {SAFETY_ACTIONS} from '../safetyControls';
import type {PageAction} from '../sessionPage';
import {getChatUrl} from './chatMessages';
import {confirmJoin} from './joinConfirmation';

export const joinFormSchema = joinRequestInputSchema.extend({
  guestCount: z.preprocess(
    value => value && Number(value),
    joinRequestInputSchema.shape.guestCount,
  ),
});
const messageFormSchema = z.object({messageId: idSchema});
const reactionFormSchema = messageFormSchema.extend({emoji: reactionEmojiSchema.optional()});
const arrivalFormSchema = z.object({arrivalStatus: arrivalStatusSchema.optional()});
const readFormSchema = z.object({
  lastReadSequenceNumber: createQueryNumberSchema(sequenceNumberSchema),
});

const ATTENDANCE_ACTIONS: Record<string, PageAction> = {
  async join(context, planId) {
    const input = parseForm(context, joinFormSchema);
    const respond = isApprovalRequired(await getVisiblePlan(context, planId))
      ? createJoinRequest
      : joinPlan;
    return confirmJoin(context, await respond(context, planId, input));
  },
  changeGuests: (context, planId) => joinPlan(context, planId, parseForm(context, joinFormSchema)),
  async leave(context, planId) {
    await leavePlan(context, planId);
    return `${context.path}?notice=left`;
  },
  withdraw: withdrawJoinRequest,
  createAlert: createCapacityAlert,
  deleteAlert: deleteCapacityAlert,
  approve: (context, planId) =>
    approveJoinRequest(context, planId, parseForm(context, userParamsSchema).userId),
  decline: (context, planId) =>
    declineJoinRequest(context, planId, parseForm(context, userParamsSchema).userId),
  async stopInvitations(context, planId) {
    await stopOwnInvitations(context, planId);
    return `${context.path}?notice=invitationsStopped`;
  },
  async createGroup(context, sourcePlanId) {
    const creation = {...parseForm(context, groupCreationSchema), sourcePlanId};
    return getGroupShareUrl('', (await createGroup(context, creation)).group.id);
  },
  async joinGroup(context) {
    const group = await joinGroup(context, parseForm(context, groupParamsSchema).groupId);
    return getGroupShareUrl('', group.id);
  },
};

function getComposerUrl({path}: PageContext): string {
  return `${path}#composer`;
}

const CHAT_ACTIONS: Record<string, PageAction> = {
  openChat: ({path}) => Promise.resolve(`${path}#unread`),
  async send(context, planId) {
    const message = parseForm(
      {...context, values: {...context.values, planId}},
      outgoingMessageSchema,
    );
    // Back restores a form that was already sent, in which another text is another message.
    const clientId = createNameBasedUuid(`${message.clientId}:${message.text}`, NIL);
    const {sequenceNumber} = await sendMessage(context, {...message, clientId});
    await updateChat(context, planId, {lastReadSequenceNumber: sequenceNumber});
    return getComposerUrl(context);
  },
  async react(context, planId) {
    const {messageId, emoji = null} = parseForm(context, reactionFormSchema);
    await setReaction(context, {planId, messageId}, emoji);
    return getChatUrl(context);
  },
  async deleteMessage(context, planId) {
    await deleteMessage(context, {planId, ...parseForm(context, messageFormSchema)});
    return getChatUrl(context);
  },
  async pin(context, planId) {
    const {messageId = null} = parseForm(context, messageFormSchema.partial());
    await pinMessage(context, planId, messageId);
    return getChatUrl(context);
  },
  async markRead(context, planId) {
    await updateChat(context, planId, parseForm(context, readFormSchema));
    return getComposerUrl(context);
  },
  async setArrival(context, planId) {
    const {arrivalStatus = null} = parseForm(context, arrivalFormSchema);
    await setArrivalStatus(context, planId, arrivalStatus);
    return getComposerUrl(context);
  },
};

export const PLAN_ACTIONS = {...SAFETY_ACTIONS, ...ATTENDANCE_ACTIONS, ...CHAT_ACTIONS};

import {emailSchema, type ModerationLogEntry, type ReportAction} from '@nowish/contract';
import type {Database, Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {lockUsers} from '../../access/userLocks';
import {toAsciiEmail} from '../auth/emailAddress';
import {findAccount, findUserByEmail, type AccountRow} from '../users/queries';
import {saveUserChange} from '../users/userChange';
import {insertLogEntry} from './moderationLog';
import {liftSuspension} from './suspension';

export type OperatorAction = Exclude<ModerationLogEntry['action'], ReportAction>;

interface ActionHandler {
  isApplied(account: AccountRow): boolean;
  apply(transaction: Transaction, userId: string): Promise<void>;
}

function createModeratorHandler(isModerator: boolean): ActionHandler {
  return {
    isApplied: account => account.isModerator === isModerator,
    apply: (transaction, userId) => saveUserChange(transaction, userId, {isModerator}),
  };
}

const ACTION_HANDLERS: Record<OperatorAction, ActionHandler> = {
  appoint_moderator: createModeratorHandler(true),
  revoke_moderator: createModeratorHandler(false),
  lift_suspension: {isApplied: account => account.suspendedAt === null, apply: liftSuspension},
};

/** Applies and logs `action`. Returns false when the account is already in the resulting state. */
export function applyOperatorAction(
  database: Database,
  action: OperatorAction,
  email: string,
  now: Date,
): Promise<boolean> {
  const {data: parsedEmail} = emailSchema.safeParse(email);
  return runTransaction(database, async transaction => {
    const user = await findUserByEmail(
      transaction,
      parsedEmail ? toAsciiEmail(parsedEmail) : email,
    );
    if (user) await lockUsers(transaction, [user.id]);
    const account = user && (await findAccount(transaction, user.id));
    if (!account) throw new Error(`No account has the email address ${email}`);

    const handler = ACTION_HANDLERS[action];
    if (handler.isApplied(account)) return false;
    await handler.apply(transaction, account.id);
    await insertLogEntry(transaction, {
      action,
      targetType: 'user',
      targetUserId: account.id,
      createdAt: now,
    });
    return true;
  });
}

import {randomInt} from 'node:crypto';
import {HOUR_MS, LIMITS} from '@nowish/contract';
import {sql, type Expression} from 'kysely';
import type {Database, Transaction} from '../../db/database';

// 22 characters hold 130 bits. With no punctuation, a messenger cannot cut the link short.
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 22;

export type LinkTarget = {planId: string; groupId: null} | {planId: null; groupId: string};

function generateLinkToken(): string {
  return Array.from(
    {length: TOKEN_LENGTH},
    () => TOKEN_ALPHABET[randomInt(TOKEN_ALPHABET.length)],
  ).join('');
}

/** Checks neither the link's expiry nor anyone's access. */
export function findLink(
  database: Database,
  token: string,
  condition: Expression<boolean> = sql`true`,
): Promise<LinkTarget | undefined> {
  return database
    .selectFrom('invitationLinks')
    .select(['planId', 'groupId'])
    .where('token', '=', token)
    .where(condition)
    .$castTo<LinkTarget>()
    .executeTakeFirst();
}

export function findUnexpiredLink(
  database: Database,
  token: string,
  now: Date,
): Promise<LinkTarget | undefined> {
  const latestExpiredEnd = new Date(now.getTime() - LIMITS.invitationHoursAfterEnd * HOUR_MS);
  return findLink(
    database,
    token,
    sql`not exists (select from plans where id = plan_id and end_at <= ${latestExpiredEnd})`,
  );
}

/** Returns the target's token, which is created if it has none. The caller holds the target's lock. */
export async function upsertLink(
  transaction: Transaction,
  target: LinkTarget,
  now: Date,
): Promise<string> {
  const {token} = await transaction
    .insertInto('invitationLinks')
    .values({...target, token: generateLinkToken(), createdAt: now})
    .onConflict(conflict =>
      conflict.column(target.planId ? 'planId' : 'groupId').doUpdateSet(target),
    )
    .returning('token')
    .executeTakeFirstOrThrow();
  return token;
}

export async function insertLinkHolder(
  transaction: Transaction,
  planId: string,
  userId: string,
): Promise<void> {
  await transaction
    .insertInto('linkHolders')
    .values({planId, userId})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

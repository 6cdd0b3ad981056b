import { randomUUID } from 'node:crypto';
import DataLoader from 'dataloader';
import { DAY } from '../../rules/limits.js';
import { inList, piece, runStatement } from '../db/statement.js';
import { inTransaction, lockRow } from '../db/transaction.js';
import { announce } from '../live/hub.js';
import { Refusal } from '../refusal.js';
import { isSigned, sign } from '../signing.js';

const IDLE_LIFETIME = 365 * DAY;

// A refresh token is derived from its session and generation, so asking twice
// gives the same successor and the database holds no token.
async function tokensFor(ctx, sessionId, generation) {
  return {
    accessToken: await ctx.accessTokens.issue(sessionId),
    refreshToken: `${sessionId}.${generation}.${sign(ctx, 'refresh', sessionId, String(generation))}`,
  };
}

/** Signs a user in and returns `{accessToken, refreshToken}`. */
export async function startSession(ctx, userId) {
  const id = randomUUID();
  await inTransaction(ctx, async tx => {
    const user = await lockRow(tx, 'users', userId);
    if (user.status !== 'active') {
      throw new Refusal('forbidden', { text: 'refusal.suspended' });
    }
    await tx.db
      .insertInto('sessions')
      .values({ id, user_id: userId, refreshed_at: ctx.clock.now() })
      .execute();
  });
  return tokensFor(ctx, id, 0);
}

export async function refreshSession(ctx, refreshToken) {
  const [sessionId, generationText, signature] = refreshToken.split('.');
  if (!isSigned(ctx, signature, 'refresh', sessionId, generationText)) {
    throw new Refusal('unauthorized');
  }
  const generation = Number(generationText);
  const session = await ctx.db
    .updateTable('sessions')
    .set({ generation, refreshed_at: ctx.clock.now() })
    .where('id', '=', sessionId)
    .where('generation', '<=', generation)
    .returning('id')
    .executeTakeFirst();
  if (!session) {
    // Its successor was used already, so one of the two holders is not the user.
    await endSession(ctx, sessionId);
    throw new Refusal('unauthorized');
  }
  return tokensFor(ctx, sessionId, generation + 1);
}

/**
 * Gives a function that finds the live session `{id, user_id}` that an access
 * token names, if any. Requests that arrive together share one query.
 */
export function sessionFinder(ctx) {
  const sessions = new DataLoader(
    async ids => {
      const rows = await runStatement(
        ctx,
        piece`select id, user_id from sessions where id ${inList(ids)}`,
      );
      return ids.map(id => rows.find(row => row.id === id));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );
  return async accessToken => {
    const sessionId = await ctx.accessTokens.sessionIdOf(accessToken);
    return sessionId && sessions.load(sessionId);
  };
}

const endSessionsWhere = (ctx, ...condition) =>
  inTransaction(ctx, async tx => {
    const ended = await tx.db
      .deleteFrom('sessions')
      .where(...condition)
      .returning('id')
      .execute();
    if (ended.length > 0) {
      await announce(tx, 'sessionsEnded', {
        sessionIds: ended.map(session => session.id),
      });
    }
  });

export const endSession = (ctx, sessionId) =>
  endSessionsWhere(ctx, 'id', '=', sessionId);
export const endSessionsOf = (ctx, userId) =>
  endSessionsWhere(ctx, 'user_id', '=', userId);
export const endIdleSessions = ctx =>
  endSessionsWhere(ctx, 'refreshed_at', '<', ctx.clock.now() - IDLE_LIFETIME);

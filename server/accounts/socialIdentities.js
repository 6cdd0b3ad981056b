import { inTransaction } from '../db/transaction.js';
import { findOrCreateUser } from './users.js';

const findLinkedUser = ({ db }, { provider, subject }) =>
  db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.user_id')
    .selectAll('users')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();

/** The user behind a verified identity: the linked one, the owner of its address, or a new one. */
export async function userOfIdentity(ctx, identity, language) {
  const linked = await findLinkedUser(ctx, identity);
  if (linked) {
    return linked;
  }
  const { provider, subject, email } = identity;
  return inTransaction(ctx, async tx => {
    const user = await findOrCreateUser(tx, { email, language });
    await tx.db
      .insertInto('identities')
      .values({ provider, subject, user_id: user.id })
      .execute();
    return user;
  }).catch(async error => {
    // A parallel sign-in may have linked it first.
    return (await findLinkedUser(ctx, identity)) ?? Promise.reject(error);
  });
}

export async function discardIdentitiesOf({ db }, userId) {
  await db.deleteFrom('identities').where('user_id', '=', userId).execute();
}

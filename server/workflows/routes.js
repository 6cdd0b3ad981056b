import { deleteAccount } from './deleteAccount.js';

export default async function workflowRoutes(app, { ctx }) {
  app.delete(
    '/me',
    { schema: { summary: 'Delete the account for good' } },
    async ({ userId }, reply) => {
      await deleteAccount(ctx, userId);
      return reply.code(204).send();
    },
  );
}

import {
  conversationSchema,
  messagesQuery,
  readSchema,
} from '../../rules/schemas/chat.js';
import { idParams, pageQuery } from '../../rules/schemas/fields.js';
import {
  findConversation,
  listConversations,
  listEnquirers,
} from './conversations.js';
import { listMessages } from './messages.js';
import { readMessagePhoto } from './photos.js';
import socketRoutes from './socketRoutes.js';
import { startConversation } from './startConversation.js';
import { markRead, unreadTotal } from './unread.js';

export default async function chatRoutes(app, { ctx }) {
  app.register(socketRoutes, { ctx });

  app.post(
    '/conversations',
    {
      schema: {
        summary:
          'The conversation about a listing or with a user, new or existing',
        body: conversationSchema,
      },
    },
    async ({ userId, body }, reply) => {
      const { id, isNew } = await startConversation(ctx, userId, body);
      const conversation = await findConversation(ctx, userId, id);
      return reply.code(isNew ? 201 : 200).send(conversation);
    },
  );

  app.get(
    '/conversations',
    {
      schema: {
        summary: 'Own conversations, latest first',
        querystring: pageQuery,
      },
    },
    ({ userId, query }) => listConversations(ctx, userId, query),
  );

  app.get(
    '/conversations/unread',
    { schema: { summary: 'The number of unread messages' } },
    async ({ userId }) => ({ total: await unreadTotal(ctx, userId) }),
  );

  app.get(
    '/conversations/:id',
    { schema: { summary: 'One conversation', params: idParams } },
    ({ userId, params }) => findConversation(ctx, userId, params.id),
  );

  app.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: 'Messages, newest first; with "after", oldest first',
        params: idParams,
        querystring: messagesQuery,
      },
    },
    ({ userId, params, query }) => listMessages(ctx, userId, params.id, query),
  );

  app.post(
    '/conversations/:id/read',
    {
      schema: {
        summary: 'Mark messages read up to "seq"',
        params: idParams,
        body: readSchema,
      },
    },
    ({ userId, params, body }) => markRead(ctx, userId, params.id, body.seq),
  );

  app.get(
    '/messages/:id/photo',
    { schema: { summary: 'The photo of a message', params: idParams } },
    async ({ userId, params }, reply) => {
      const bytes = await readMessagePhoto(ctx, userId, params.id);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, no-store')
        .send(bytes);
    },
  );

  app.get(
    '/listings/:id/enquirers',
    {
      schema: {
        summary: 'The people who wrote about an own listing',
        params: idParams,
      },
    },
    ({ userId, params }) => listEnquirers(ctx, userId, params.id),
  );
}

import multipart from '@fastify/multipart';
import { z } from 'zod';
import { HOUR } from '../../rules/limits.js';
import { spend } from '../db/rateLimit.js';
import { found } from '../refusal.js';
import { FORM_LIMITS, receivePhoto } from './receivePhoto.js';
import { isPublicUpload, saveUpload } from './uploads.js';

const UPLOAD_LIMIT = { name: 'uploads', max: 300, window: HOUR };

export default async function mediaRoutes(app, { ctx }) {
  await app.register(multipart, { limits: FORM_LIMITS });

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload a JPEG or PNG photo in the field "file"',
        consumes: ['multipart/form-data'],
      },
    },
    async (request, reply) => {
      await spend(ctx, UPLOAD_LIMIT, request.userId);
      const photo = await saveUpload(
        ctx,
        request.userId,
        await receivePhoto(request),
      );
      return reply.code(201).send(photo);
    },
  );

  app.get(
    '/media/:file',
    {
      config: { access: 'open', rateLimit: false },
      schema: {
        summary: 'A public photo or its thumbnail',
        params: z.object({
          file: z.string().regex(/^[0-9a-f]{32}(\.thumb)?\.jpg$/),
        }),
      },
    },
    async ({ params: { file } }, reply) => {
      found(await isPublicUpload(ctx, file.split('.')[0]));
      const bytes = found(await ctx.photoStore.get(file));
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(bytes);
    },
  );
}

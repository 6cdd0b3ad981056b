import { z } from 'zod';
import { TEXT_LENGTH } from '../limits.js';
import {
  clientId,
  id,
  optionalText,
  pageQuery,
  queryNumber,
  uploadKey,
} from './fields.js';

// The largest number that both databases hold in an integer column.
const MAX_SEQ = 2 ** 31 - 1;
const seq = z.number().int('problem.wholeNumber').min(0).max(MAX_SEQ);

export const conversationSchema = z
  .object({ listingId: id.nullish(), userId: id.nullish() })
  .refine(({ listingId, userId }) => !listingId !== !userId, {
    path: ['listingId'],
    message: 'chat.problem.subject',
  });

export const messageText = optionalText(TEXT_LENGTH.message);

export const messageSchema = z
  .object({
    conversationId: id,
    clientId,
    text: messageText,
    photoKey: uploadKey.nullish(),
  })
  .refine(({ text, photoKey }) => Boolean(text || photoKey), {
    path: ['text'],
    message: 'chat.problem.empty',
  });

export const messagesQuery = pageQuery.extend({
  after: queryNumber(seq).optional(),
});

export const readSchema = z.object({ seq });

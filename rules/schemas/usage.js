import { z } from 'zod';

export const USAGE_KEPT_DAYS = 90;
export const USAGE_EVENTS = ['screen_view', 'link_shared', 'listing_published'];

// Names only, so that no event can carry what somebody typed or where they are.
export const usageEventSchema = z.strictObject({
  installId: z.string().regex(/^[0-9a-f]{32}$/),
  name: z.enum(USAGE_EVENTS),
  screen: z
    .string()
    .regex(/^[A-Za-z]{1,30}$/)
    .optional(),
});

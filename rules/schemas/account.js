import { z } from 'zod';
import { CODE_LENGTH, TEXT_LENGTH } from '../limits.js';
import { LANGUAGES } from '../locales/index.js';
import {
  optionalText,
  place,
  plainCharacters,
  text,
  uploadKey,
} from './fields.js';

export const USER_KINDS = ['rider', 'school', 'shop'];
export const NOTIFICATION_KINDS = [
  'messages',
  'matches',
  'following',
  'expired',
];
export const isBusiness = kind => kind !== 'rider';

export const email = z
  .string()
  .overwrite(plainCharacters)
  .toLowerCase()
  // The patterns below take long on a long text.
  .max(254, { abort: true })
  .regex(z.regexes.html5Email, 'problem.email')
  .regex(/@.+\../, 'problem.email');

const code = z
  .string()
  .max(40)
  .transform(typed => plainCharacters(typed).replace(/[\s-]/g, ''))
  .refine(
    digits => new RegExp(`^\\d{${CODE_LENGTH}}$`).test(digits),
    'problem.codeShape',
  );

const phone = optionalText(TEXT_LENGTH.phone)
  .transform(typed => typed && plainCharacters(typed))
  .refine(
    typed =>
      !typed ||
      (/^\+?[\d\s()./-]+$/.test(typed) && /^(\D*\d){6,15}\D*$/.test(typed)),
    'problem.phone',
  );

// People type "example.com". Any scheme but http(s) is refused.
const website = optionalText(TEXT_LENGTH.website)
  .transform(typed => {
    if (!typed) {
      return typed;
    }
    const scheme = /^[a-z][a-z+-]*:/i;
    return scheme.test(typed)
      ? typed.replace(scheme, s => s.toLowerCase())
      : `https://${typed}`;
  })
  .refine(
    url =>
      !url ||
      /^https?:\/\/[^\s/\\?#@:.]+(\.[^\s/\\?#@:.]+)+(:\d+)?([/?#]\S*)?$/.test(
        url,
      ),
    'problem.website',
  );

export const codeRequestSchema = z.object({ email });
export const codeVerifySchema = z.object({ email, code });
export const refreshSchema = z.object({ refreshToken: z.string().max(300) });

/** Any of a user's own fields, as PATCH /me takes them. */
export const profileSchema = z
  .object({
    displayName: text(TEXT_LENGTH.displayName),
    kind: z.enum(USER_KINDS),
    bio: text(TEXT_LENGTH.bio),
    homeSpot: place.nullable(),
    avatarKey: uploadKey.nullable(),
    phone,
    showPhone: z.boolean(),
    website,
    language: z.enum(LANGUAGES),
    notifications: z.partialRecord(z.enum(NOTIFICATION_KINDS), z.boolean()),
  })
  .partial();

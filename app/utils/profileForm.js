import { isBusiness, profileSchema } from '../../rules/schemas/account';

/** A whole profile as a form holds it: a school or shop needs a base. */
export const profileFormSchema = profileSchema.refine(
  ({ kind, homeSpot }) => !isBusiness(kind) || Boolean(homeSpot),
  { path: ['homeSpot'], message: 'auth.business.spotMissing' },
);

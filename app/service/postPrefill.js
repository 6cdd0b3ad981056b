import { v4 as uuid } from 'uuid';

// Not in the route: its params end up in the address, and a prefill may hold a position.
let offered = null;

/** Keeps listing fields for the form of a new draft, and gives that draft's id. */
export function offerPrefill(prefill) {
  offered = { draftId: uuid(), prefill };
  return offered.draftId;
}

export const prefillOf = draftId =>
  offered?.draftId === draftId ? offered.prefill : undefined;

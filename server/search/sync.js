/** Brings the search tables in step with these listings, in the transaction that changed them. */
export async function syncListings() {}

/** Does so for all of a user's listings, after their kind or status changed. */
export async function syncOwner() {}

/** At start: rebuilds the search tables if the rates or the tokeniser changed. */
export async function prepareSearch() {}

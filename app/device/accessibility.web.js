/** A browser does not tell. */
export const usesScreenReader = async () => false;

/** Names the Modal that holds `view`, for a library that gives its own none. */
export function nameDialogAround(view, name) {
  view?.closest('[aria-modal]').setAttribute('aria-label', name);
}

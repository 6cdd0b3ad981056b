import { create } from 'zustand';

/** The signed-in account's drafts. Only `drafts` outlives the app; see service/drafts. */
export const useDraftStore = create(() => ({
  // The account whose drafts have been read.
  ownerId: null,
  drafts: {},
  storageFailed: false,
  // By draft id: 'editing' or 'publishing' while a form shows it.
  forms: {},
  // By draft id: true while it is on its way to the server.
  sending: {},
  // By photo path: `{progress}` or `{error}`.
  transfers: {},
}));

export const draftById = id => useDraftStore.getState().drafts[id];

/** Sets one entry of one of the store's tables; undefined removes it. */
export const setDraftEntry = (table, key, value) =>
  useDraftStore.setState(state => {
    const { [key]: removed, ...others } = state[table];
    return {
      [table]: value === undefined ? others : { ...others, [key]: value },
    };
  });

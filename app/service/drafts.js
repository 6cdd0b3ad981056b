/*
 * Drafts on the device, one record each:
 *   values     what the form holds (rules/draftValues)
 *   listingId  the listing that it edits, if any
 *   clientId   makes a second try harmless; not the id, which an old address can bring back
 *   keys       the upload key of each photo that the server has, by path
 *   state      'editing', 'queued' or 'refused'
 *   setback    why it has not gone: {message, fields?, retryAt?}
 *   sent       the last body posted; `revised` once two attempts differed
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as uuid } from 'uuid';
import { localPaths } from '../../rules/draftValues';
import { draftById, setDraftEntry, useDraftStore } from '../context/drafts';
import { accountKey } from '../context/persistedStore';
import { deletePhoto } from '../device/photos';
import { readRecords } from './records';

const FORMAT = 1;

const recordKey = (ownerId, id = '') => accountKey(ownerId, `draft:${id}`);

let lastTask = Promise.resolve();

// Storage promises no order, and an older text must never land on a newer one.
function inTurn(task) {
  const result = lastTask.then(task);
  lastTask = result.catch(() => {});
  return result;
}

/** Resolves to whether the device took the change. */
async function store(change) {
  const stored = await inTurn(change).then(
    () => true,
    () => false,
  );
  useDraftStore.setState({ storageFailed: !stored });
  return stored;
}

async function readDrafts(ownerId) {
  const records = await readRecords(recordKey(ownerId));
  return records.filter(draft => draft.version === FORMAT);
}

/** Reads an account's drafts into the store. Returns the way to put them away. */
export function openDrafts(ownerId) {
  let open = true;
  inTurn(() => readDrafts(ownerId))
    .catch(() => [])
    .then(found => {
      if (open) {
        const drafts = Object.fromEntries(
          found.map(draft => [draft.id, draft]),
        );
        useDraftStore.setState({ ownerId, drafts });
      }
    });
  return () => {
    open = false;
    useDraftStore.setState({ ownerId: null, drafts: {} });
  };
}

function keep(draft) {
  const dropped = localPaths((draftById(draft.id) ?? draft).values).filter(
    path => !localPaths(draft.values).includes(path),
  );
  setDraftEntry('drafts', draft.id, draft);
  return store(async () => {
    await AsyncStorage.setItem(
      recordKey(draft.ownerId, draft.id),
      JSON.stringify(draft),
    );
    await Promise.all(dropped.map(deletePhoto));
  });
}

/** Creates or replaces a draft's values. Resolves to whether the device stored them. */
export function saveDraft({ id, listingId, values, state = 'editing' }) {
  const { ownerId } = useDraftStore.getState();
  return keep({
    version: FORMAT,
    ownerId,
    clientId: uuid(),
    keys: {},
    ...draftById(id),
    id,
    listingId,
    values,
    state,
    setback: null,
    updatedAt: Date.now(),
  });
}

/** Changes a draft's record, unless it has been discarded meanwhile. */
export async function updateDraft(id, changes) {
  if (draftById(id)) {
    await keep({ ...draftById(id), ...changes });
  }
}

// The record goes first, so that no draft is ever left without its photos.
async function erase(draft) {
  await AsyncStorage.removeItem(recordKey(draft.ownerId, draft.id));
  await Promise.all(localPaths(draft.values).map(deletePhoto));
}

export async function discardDraft(id) {
  const draft = draftById(id);
  if (draft) {
    setDraftEntry('drafts', id, undefined);
    await store(() => erase(draft));
  }
}

/** For an account that has been deleted. */
export const discardDraftsOf = ownerId =>
  inTurn(async () => Promise.all((await readDrafts(ownerId)).map(erase)));

export const editDraftId = listingId => `edit-${listingId}`;

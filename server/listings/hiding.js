import { writeListings } from './writeListing.js';

// Both take a locked row, and answer whether they changed it.

export async function hideListing(tx, { id, status }) {
  if (status === 'hidden' || status === 'deleted') {
    return false;
  }
  await writeListings(tx, [id], {
    status: 'hidden',
    status_before_hiding: status,
  });
  return true;
}

export async function restoreListing(tx, listing) {
  if (listing.status !== 'hidden') {
    return false;
  }
  await writeListings(tx, [listing.id], {
    status: listing.status_before_hiding,
    status_before_hiding: null,
  });
  return true;
}

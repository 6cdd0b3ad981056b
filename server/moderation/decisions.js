import { inTransaction } from '../db/transaction.js';
import { hideListing, restoreListing } from '../listings/hiding.js';
import { invalid } from '../refusal.js';
import { logAction } from './log.js';
import { settleReports } from './reports.js';
import { lockTarget } from './targets.js';

function listingOf(target) {
  if (!target.listing) {
    throw invalid('action', 'report.console.listingsOnly');
  }
  return target.listing;
}

/** Each takes a locked target and answers whether it changed anything. */
export const REPORT_ACTIONS = {
  async hide(tx, target) {
    const hidden = await hideListing(tx, listingOf(target));
    return (await settleReports(tx, target, 'actioned')) || hidden;
  },
  async restore(tx, target) {
    const restored = await restoreListing(tx, listingOf(target));
    if (restored) {
      await settleReports(tx, target, 'dismissed', ['open', 'actioned']);
    }
    return restored;
  },
  async dismiss(tx, target) {
    const dismissed = await settleReports(tx, target, 'dismissed');
    // A hidden listing with open reports was hidden by their number alone.
    if (dismissed && target.listing) {
      await restoreListing(tx, target.listing);
    }
    return dismissed;
  },
};

/** Carries out a `decisionSchema` with `act`, and logs it unless it was done already. */
export const decide = (ctx, moderatorId, decision, act) =>
  inTransaction(ctx, async tx => {
    const named = { type: decision.targetType, id: decision.targetId };
    const target = await lockTarget(tx, named, moderatorId);
    if (await act(tx, target)) {
      await logAction(tx, target, { ...decision, moderatorId });
    }
  });

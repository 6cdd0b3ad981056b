import { z } from 'zod';
import { TEXT_LENGTH } from '../limits.js';
import { id, optionalText } from './fields.js';

export const REPORTS_THAT_HIDE = 3;
export const REPORT_TARGETS = ['listing', 'user', 'message'];
const REPORT_REASONS = ['scam', 'wrong_category', 'offensive', 'sold', 'other'];
const ABOUT_GEAR = ['wrong_category', 'sold'];

/** The reasons worth offering for this kind of target. */
export const reasonsFor = targetType =>
  REPORT_REASONS.filter(
    reason => targetType === 'listing' || !ABOUT_GEAR.includes(reason),
  );

const note = optionalText(TEXT_LENGTH.note);

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'report.chooseReason'),
  note,
});

export const decisionSchema = z.object({
  action: z.enum(['hide', 'restore', 'dismiss', 'suspend', 'reinstate']),
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
  note,
});

import * as z from 'zod/mini';
import { MAX_REASON_LENGTH } from '../limits';
import { createOptionalSchema, createTextSchema, revisionSchema } from './fields';

const decisionSchema = z.enum(['approved', 'rejected']);
export type ReviewDecision = z.output<typeof decisionSchema>;

/** A decision on a document or a link. `revision` is the one that the reviewer saw. */
export const reviewRequestSchema = z
  .object({
    decision: decisionSchema,
    reason: createOptionalSchema(createTextSchema(MAX_REASON_LENGTH)),
    revision: revisionSchema,
  })
  .check(
    z.refine(({ decision, reason }) => decision === 'approved' || reason !== null, {
      path: ['reason'],
      error: 'required',
    }),
  );
export type ReviewRequest = z.output<typeof reviewRequestSchema>;

export const documentReviewSchema = z.object({
  decision: decisionSchema,
  reason: z.nullable(z.string()),
  companyName: z.string(),
  /** Null once the reviewer's account is deleted. */
  reviewerEmail: z.nullable(z.string()),
  decidedAt: z.iso.datetime(),
});
export type DocumentReview = z.output<typeof documentReviewSchema>;

import * as v from 'valibot';
import { MAX_REASON_LENGTH } from '../limits';
import { createOptionalSchema, createTextSchema, revisionSchema, timestampSchema } from './fields';

const decisionSchema = v.picklist(['approved', 'rejected']);
export type ReviewDecision = v.InferOutput<typeof decisionSchema>;

/** A decision on a document or a link. `revision` is the one that the reviewer saw. */
export const reviewRequestSchema = v.pipe(
  v.object({
    decision: decisionSchema,
    reason: createOptionalSchema(createTextSchema(MAX_REASON_LENGTH)),
    revision: revisionSchema,
  }),
  v.forward(
    v.check(({ decision, reason }) => decision === 'approved' || reason !== null, 'required'),
    ['reason'],
  ),
);
export type ReviewRequest = v.InferOutput<typeof reviewRequestSchema>;

export const documentReviewSchema = v.object({
  decision: decisionSchema,
  reason: v.nullable(v.string()),
  companyName: v.string(),
  /** Null once the reviewer's account is deleted. */
  reviewerEmail: v.nullable(v.string()),
  decidedAt: timestampSchema,
});
export type DocumentReview = v.InferOutput<typeof documentReviewSchema>;

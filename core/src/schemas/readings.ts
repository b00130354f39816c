import * as z from 'zod/mini';
import { CARD_TYPES, LICENCE_CATEGORIES } from '../documentTypes';

/** A region of the submitted image. Each value is a fraction of the image's width or height. */
const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

function createSuggestionSchema<T extends z.ZodMiniType>(valueSchema: T) {
  return z.optional(z.object({ value: valueSchema, box: z.optional(boxSchema) }));
}

export const pageReadingSchema = z.object({
  type: createSuggestionSchema(z.enum(CARD_TYPES)),
  number: createSuggestionSchema(z.string()),
  issueDate: createSuggestionSchema(z.iso.date()),
  expiryDate: createSuggestionSchema(z.iso.date()),
  categories: createSuggestionSchema(z.array(z.enum(LICENCE_CATEGORIES))),
});
export type PageReading = z.output<typeof pageReadingSchema>;

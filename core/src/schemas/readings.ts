import * as z from 'zod/mini';
import { CARD_TYPES, LICENCE_CATEGORIES } from '../documentTypes';

/** A region of the submitted image. Each value is a fraction of the image's width or height. */
const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
export type ImageBox = z.output<typeof boxSchema>;

/** The clockwise rotation that makes the text in a box upright. */
const rotationSchema = z.literal([0, 90, 180, 270]);
export type BoxRotation = z.output<typeof rotationSchema>;

/** A value read from a PDF has no `box` and no `rotationDegrees`. */
export interface FieldReading<Value> {
  value: Value;
  box?: ImageBox;
  rotationDegrees?: BoxRotation;
}

function createFieldReadingSchema<T extends z.ZodMiniType>(valueSchema: T) {
  return z.optional(
    z.object({
      value: valueSchema,
      box: z.optional(boxSchema),
      rotationDegrees: z.optional(rotationSchema),
    }),
  );
}

/** A filled row of the table on a licence's back. A cell that is not legible is absent. */
const categoryRowSchema = z.object({
  category: z.optional(z.enum(LICENCE_CATEGORIES)),
  expiryDate: createFieldReadingSchema(z.iso.date()),
});
export type CategoryRow = z.output<typeof categoryRowSchema>;

/** The text field that accompanies the multipart `file`. */
export const readingRequestSchema = z.object({ type: z.enum(CARD_TYPES) });

export const pageReadingSchema = z.object({
  /** The type that the page shows, which can differ from the requested type. */
  type: createFieldReadingSchema(z.enum(CARD_TYPES)),
  number: createFieldReadingSchema(z.string()),
  issueDate: createFieldReadingSchema(z.iso.date()),
  /** The expiry according to this page alone. `mergeReadings` gives the document's. */
  expiryDate: createFieldReadingSchema(z.iso.date()),
  categories: createFieldReadingSchema(z.array(z.enum(LICENCE_CATEGORIES))),
  categoryRows: z.optional(z.array(categoryRowSchema)),
  /** The earliest date beside Union code 95, which records the CAP. */
  code95Date: createFieldReadingSchema(z.iso.date()),
});
export type PageReading = z.output<typeof pageReadingSchema>;

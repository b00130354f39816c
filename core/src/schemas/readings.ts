import * as v from 'valibot';
import { CARD_TYPES, LICENCE_CATEGORIES } from '../documentTypes';
import { isoDateSchema } from './fields';

/** A region of the submitted image. Each value is a fraction of the image's width or height. */
const boxSchema = v.object({ x: v.number(), y: v.number(), width: v.number(), height: v.number() });
export type ImageBox = v.InferOutput<typeof boxSchema>;

/** The clockwise rotation that makes the text in a box upright. */
const rotationSchema = v.picklist([0, 90, 180, 270]);
export type BoxRotation = v.InferOutput<typeof rotationSchema>;

/** A value read from a PDF has no `box` and no `rotationDegrees`. */
export interface FieldReading<Value> {
  value: Value;
  box?: ImageBox;
  rotationDegrees?: BoxRotation;
}

function createFieldReadingSchema<T extends v.GenericSchema>(valueSchema: T) {
  return v.optional(
    v.object({
      value: valueSchema,
      box: v.optional(boxSchema),
      rotationDegrees: v.optional(rotationSchema),
    }),
  );
}

/** A filled row of the table on a licence's back. A cell that is not legible is absent. */
const categoryRowSchema = v.object({
  category: v.optional(v.picklist(LICENCE_CATEGORIES)),
  expiryDate: createFieldReadingSchema(isoDateSchema),
});
export type CategoryRow = v.InferOutput<typeof categoryRowSchema>;

/** The text field that accompanies the multipart `file`. */
export const readingRequestSchema = v.object({ type: v.picklist(CARD_TYPES) });

export const pageReadingSchema = v.object({
  /** The type that the page shows, which can differ from the requested type. */
  type: createFieldReadingSchema(v.picklist(CARD_TYPES)),
  number: createFieldReadingSchema(v.string()),
  issueDate: createFieldReadingSchema(isoDateSchema),
  /** The expiry according to this page alone. `mergeReadings` gives the document's. */
  expiryDate: createFieldReadingSchema(isoDateSchema),
  categories: createFieldReadingSchema(v.array(v.picklist(LICENCE_CATEGORIES))),
  categoryRows: v.optional(v.array(categoryRowSchema)),
  /** The earliest date beside Union code 95, which records the CAP. */
  code95Date: createFieldReadingSchema(isoDateSchema),
});
export type PageReading = v.InferOutput<typeof pageReadingSchema>;

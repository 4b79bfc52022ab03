import * as v from 'valibot';

import {
  createCentsSchema,
  EXTRA_AMOUNT_RANGE_CENTS,
  MAX_EXTRA_LABEL_LENGTH,
  MAX_EXTRA_LINE_COUNT,
} from './limits';

const ExtraLineSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  label: v.pipe(v.string(), v.nonEmpty(), v.maxCodePoints(MAX_EXTRA_LABEL_LENGTH)),
  amountCents: createCentsSchema(EXTRA_AMOUNT_RANGE_CENTS),
});

export const ExtraLinesSchema = v.pipe(v.array(ExtraLineSchema), v.maxLength(MAX_EXTRA_LINE_COUNT));

/** A free-form cost of one project, such as a permit or demolition. */
export type ExtraLine = v.InferOutput<typeof ExtraLineSchema>;

import * as v from 'valibot';

export const ExtraLineSchema = v.object({
  id: v.string(),
  label: v.string(),
  amountCents: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});

/** A free-form cost of one project, such as a permit or demolition. */
export type ExtraLine = v.InferOutput<typeof ExtraLineSchema>;

import { z } from 'zod';
import { FEED_SCOPES } from '../enums';
import { TEXT_LIMITS } from '../limits';
import { plainDigits } from '../rules/digits';
import { cleanLine, cleanText } from '../rules/text';
import { fitsLength, textLength } from '../rules/text-length';

/** Lower case, as the database writes it, since ids also name rooms and cache entries. */
export const id = z.uuid('That is not a valid id.').toLowerCase();
export const idParams = z.object({ id });
export const userIdParams = z.object({ userId: id });

/** A time that the server wrote. */
export const timestamp = z.iso.datetime();
/** A time that a client sent, with any offset. */
export const timeInput = z.iso.datetime({ offset: true, error: 'Give the time in ISO 8601.' });

export const mediaKey = z.string().regex(/^[\w-]{1,64}$/, 'That is not a valid photo key.');
export const count = z.int().nonnegative();

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

function typed(clean: (text: string) => string) {
  return (label: string, max: number, min = 0): z.ZodString => {
    const missing =
      min > 1 ? `${label} needs at least ${min} characters.` : `${label} is required.`;
    return z
      .string(missing)
      .overwrite(clean)
      .refine((value) => fitsLength(value, max), {
        error: `${label} can be at most ${max} characters.`,
        abort: true,
      })
      .refine((value) => min === 0 || textLength(value) >= min, missing);
  };
}

/** Cleaned text whose length is counted as a reader would count it. */
export const text = typed(cleanText);
/** The same on one line, for names and titles. */
export const line = typed(cleanLine);

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuery = z.object({ cursor: z.string().max(300).optional() });
export const searchQuery = pageQuery.extend({ q: line('Search', TEXT_LIMITS.search).optional() });

/** Query strings carry text; sockets and the app's typed client carry numbers and booleans. */
export const numberInput = z.union([
  z.number(),
  z.string().trim().min(1).overwrite(plainDigits).transform(Number),
]);
export const booleanInput = z.union([z.boolean(), z.stringbool()]);

export const pointQuery = z.object({
  lat: numberInput.pipe(latitude).optional(),
  lng: numberInput.pipe(longitude).optional(),
});

export const scopeQuery = pointQuery
  .extend({ scope: z.enum(FEED_SCOPES).default('global') })
  .refine(
    ({ scope, lat, lng }) => scope === 'global' || (lat !== undefined && lng !== undefined),
    'The Local view needs lat and lng.',
  );

export const apiError = z.object({
  code: z.string(),
  message: z.string(),
  banned: z.literal(true).optional(),
});
export type ApiErrorBody = z.infer<typeof apiError>;

import { z } from 'zod';

const ID_RULE = 'An id is 8–40 letters, digits, _ or -.';

/** An id made by a client, or by the server in the same form. */
export const idSchema = z.string(ID_RULE).regex(/^[A-Za-z0-9_-]{8,40}$/, ID_RULE);
export const idParams = z.object({ id: idSchema });
export const userIdParams = z.object({ userId: idSchema });

export function codePoints(text: string): number {
  return Array.from(text).length;
}

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Text typed by a lifter: trimmed, and measured in code points so that an emoji counts once. */
export function textSchema(label: string, max: number, min = 0): z.ZodString {
  const limit = max.toLocaleString('en');
  const rule = `${label} must be ${min > 0 ? `${min}–${limit}` : `at most ${limit}`} characters.`;
  return z
    .string(rule)
    .trim()
    .refine(
      (text) => text.length <= 2 * max && codePoints(text) >= min && codePoints(text) <= max,
      rule,
    )
    .refine((text) => !UNSTORABLE.test(text), `${label} holds a character that cannot be stored.`)
    .meta({ minLength: min, maxLength: max });
}

/** A number that is refused outside its range, never clamped. */
export function rangeSchema(label: string, min: number, max: number, unit = ''): z.ZodNumber {
  const rule = `${label} must be ${min}–${max}${unit && ` ${unit}`}.`;
  return z.number(rule).min(min, rule).max(max, rule);
}

export function wholeRangeSchema(label: string, min: number, max: number, unit = ''): z.ZodNumber {
  return rangeSchema(label, min, max, unit).int(`${label} must be a whole number, ${min}–${max}.`);
}

/** The revision that a write started from, 0 for something new. */
export const revisionSchema = wholeRangeSchema('revision', 0, 1_000_000_000);

const isInOurEra = (text: string): boolean => text >= '1900' && text < '3000';

/** ISO 8601 lets the seconds and the offset's colon go, as Java and `strftime` write it. */
function inFullForm(time: string): string {
  return time
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/(:\d\d(?:\.\d+)?[+-]\d\d)(\d\d)$/, '$1:$2');
}

/** An ISO 8601 time with `Z` or an offset, normalised to UTC so that times compare as text. */
export function instantSchema(label: string): z.ZodType<string, string> {
  const rule = `${label} must be an ISO 8601 time, such as 2026-02-03T18:00:00Z.`;
  return z
    .string(rule)
    .overwrite(inFullForm)
    .check(z.iso.datetime({ offset: true, error: rule, abort: true }))
    .refine(isInOurEra, { error: `${label} must be between the years 1900 and 2999.`, abort: true })
    .overwrite((text) => new Date(text).toISOString());
}

/** A calendar date with no time or zone. */
export function plainDateSchema(label: string): z.ZodType<string, string> {
  return z.iso
    .date({ error: `${label} must be a date, such as 1999-03-01.`, abort: true })
    .refine(isInOurEra, {
      error: `${label} must be between the years 1900 and 2999.`,
      abort: true,
    });
}

import pg from 'pg';

type Parser = (text: string) => unknown;

const { builtins } = pg.types;
const arrayOf = { text: 1009, int8: 1016, date: 1182, timestamptz: 1185, numeric: 1231 };

const parseTextArray = pg.types.getTypeParser(arrayOf.text) as (text: string) => (string | null)[];
const parseDate = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date | number;

/** Turns `2027-01-06 07:04:40.5+00` into `2027-01-06T07:04:40.500Z` without making a Date. */
function toIsoString(text: string): string {
  if (text[4] === '-' && text.endsWith('+00')) {
    const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
    return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
  }
  // Years outside 1–9999, and the infinities, which no ISO string can express.
  const date = parseDate(text);
  return date instanceof Date ? date.toISOString() : text;
}

function each(parse: Parser): Parser {
  return (text) => parseTextArray(text).map((item) => (item === null ? null : parse(item)));
}

const parsers = new Map<number, Parser>([
  [builtins.TIMESTAMPTZ, toIsoString],
  [builtins.DATE, String],
  [builtins.INT8, Number],
  [builtins.NUMERIC, Number],
  [arrayOf.timestamptz, each(toIsoString)],
  [arrayOf.date, parseTextArray],
  [arrayOf.int8, each(Number)],
  [arrayOf.numeric, each(Number)],
]);

/** Columns arrive as the API sends them: times and days as ISO strings, all numbers as numbers. */
export const columnTypes: pg.CustomTypesConfig = {
  getTypeParser: (oid: number) => parsers.get(oid) ?? (pg.types.getTypeParser(oid) as Parser),
};

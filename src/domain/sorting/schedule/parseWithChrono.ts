import { casual, Chrono, type ParsedResult } from 'chrono-node/en';

/** One phrase of each form that a `DateExpression` hands to chrono-node. */
const SAMPLE_PHRASES = [
  '20 january 2027',
  '25/1/2027',
  '2027-01-25',
  'in 3 months',
];
const SAMPLE_REFERENCE = new Date(2027, 0, 1);

/** Noon exists on every local date, whatever the daylight saving rule. */
const REFERENCE_HOUR = 12;

// The other parsers and the refiners serve running text, and would take most of the time.
const PARSERS = casual.parsers
  .map(parser => new Chrono({ parsers: [parser], refiners: [] }))
  .filter(parser =>
    SAMPLE_PHRASES.some(
      phrase => parser.parse(phrase, SAMPLE_REFERENCE)[0]?.text === phrase,
    ),
  );

/** Returns null for "30 february", which `Date` would move into March. */
function getUtcDate(result: ParsedResult): Date | null {
  const date = result.date();
  return date.getDate() === result.start.get('day')
    ? new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    : null;
}

/** Returns the date that the whole of `text` names, or null. It and `today` are midnight UTC. */
export function parseWithChrono(text: string, today: Date): Date | null {
  const reference = new Date(
    today.getUTCFullYear(),
    today.getUTCMonth(),
    today.getUTCDate(),
    REFERENCE_HOUR,
  );
  for (const parser of PARSERS) {
    const result = parser.parse(text, reference)[0];
    if (result?.text === text) {
      return getUtcDate(result);
    }
  }
  return null;
}

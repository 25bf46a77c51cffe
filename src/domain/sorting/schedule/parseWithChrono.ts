import { casual, Chrono } from 'chrono-node/en';

/** One phrase of each form that a `DateExpression` hands to chrono-node. */
const SAMPLE_PHRASES = ['20 january', '25/1/2027', '2027-01-25', 'in 3 months'];
const SAMPLE_REFERENCE = new Date(2027, 0, 1);

/** Noon exists on every local date, whatever the daylight saving rule. */
const REFERENCE_HOUR = 12;

// Most of chrono-node's time goes to parsers for clock times and other forms that never reach it.
const dateParser = casual.clone();
dateParser.parsers = casual.parsers.filter(parser => {
  const singleParser = new Chrono({ parsers: [parser], refiners: [] });
  return SAMPLE_PHRASES.some(
    phrase => singleParser.parse(phrase, SAMPLE_REFERENCE)[0]?.text === phrase,
  );
});

/** Returns the first date from `today` on that the whole of `text` names. Both are midnight UTC. */
export function parseWithChrono(text: string, today: Date): Date | null {
  const reference = new Date(
    today.getUTCFullYear(),
    today.getUTCMonth(),
    today.getUTCDate(),
    REFERENCE_HOUR,
  );
  const [result] = dateParser.parse(text, reference, { forwardDate: true });
  if (result?.text !== text) {
    return null;
  }
  const date = result.date();
  return new Date(
    Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()),
  );
}

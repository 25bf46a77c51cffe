import { collapseWhitespace } from '../../text/text';
import { readOpening } from '../fillers/readOpening';
import { markSchedulePhrases } from '../schedule/markSchedulePhrases';
import {
  isDayToken,
  isTimeToken,
  type SchedulePhrase,
} from '../schedule/schedulePhrase';
import {
  matchFirst,
  matchLookahead,
  matchOptional,
  matchPhrases,
  matchSequence,
  matchToken,
} from '../tokens/matchers';
import { createPhraseReader } from '../tokens/phraseReader';
import { getKey, isWord, mergeTokens, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { LATER_LABELS, LIST_LABELS, TOPIC_LABELS } from '../wordLists/labels';

export interface ParsedLine {
  /** 1 to 6 for a Markdown heading, `LABEL_LEVEL` for a label alone on its line, else null. */
  headingLevel: number | null;
  /** The day or recurrence that the heading or label names. */
  labelToken: Token | null;
  /** What follows the label, with schedule phrases marked. Empty for a heading. */
  tokens: Token[];
}

const LABEL_LEVEL = 7;
/** The keys that can follow a label. '' is the end of the line. */
const LABEL_ENDINGS = [':', '-', ''];

const MARKDOWN_HEADING = /^(#{1,6}) (.*)$/;
const WHOLE_LINE_EMPHASIS = /^[*_=]+ ?([^*_=]+)[*_=]+$/;
const MARKDOWN_BOLD = /\*\*([^* ][^*]*)\*\*/g;

function isLabelToken(token: Token): boolean {
  return isDayToken(token) || token.phrase?.type === 'recurrence';
}

/** These name a day only as a label. */
const readDayLabel = createPhraseReader<SchedulePhrase>([
  [LATER_LABELS, { type: 'bucket', bucket: 'later', form: 'standalone' }],
  [['weekend'], { type: 'weekend', form: 'standalone' }],
]);

const matchListLabel = matchPhrases(LIST_LABELS);
const matchTopicLabel = matchPhrases(TOPIC_LABELS);
const matchDay = matchToken(isLabelToken);

/** "Backlog", "To do", "To do tomorrow" or "Plan for tomorrow:". */
const matchNamedLabel = matchFirst(
  matchPhrases([...LATER_LABELS, 'weekend']),
  matchSequence(matchListLabel, matchOptional(matchDay)),
  matchSequence(
    matchPhrases(['jobs', 'plan', 'plans', 'stuff', 'things']),
    matchDay,
    matchLookahead(matchPhrases([':'])),
  ),
);

/** Also "Tomorrow", "Tomorrow (Thu)" or "Tomorrow's tasks". */
const matchLabel = matchFirst(
  matchNamedLabel,
  matchSequence(matchDay, matchOptional(matchFirst(matchListLabel, matchDay))),
);

function findLabelToken(label: Token[]): Token | null {
  const dayLabel = readDayLabel(label, 0);
  return dayLabel?.endIndex === label.length
    ? mergeTokens(label, 'schedule', dayLabel.value)
    : label.find(isLabelToken) ?? null;
}

/** "Work:" or "**Work**". */
function isTopicLabel(line: string, tokens: Token[]): boolean {
  const topicLength = matchTopicLabel(tokens, 0);
  return topicLength === tokens.length
    ? line.startsWith('**')
    : topicLength === tokens.length - 1 && tokens[topicLength].key === ':';
}

function removeEmphasis(text: string): string {
  return text.includes('*') || text[0] === '_' || text[0] === '='
    ? collapseWhitespace(
        text.replace(MARKDOWN_BOLD, '$1').replace(WHOLE_LINE_EMPHASIS, '$1'),
      )
    : text;
}

/** "Tomorrow I need to:". */
function isOpeningLabel(tokens: Token[]): boolean {
  if (getKey(tokens, tokens.length - 1) !== ':') {
    return false;
  }
  const opening = readOpening(tokens, 0);
  return (
    opening.endIndex >= tokens.length - 1 &&
    !opening.tokens.some(token => isWord(token) || isTimeToken(token))
  );
}

/** Separates a heading or a leading label from the tasks on `line`. */
export function parseLine(line: string): ParsedLine {
  const heading = line[0] === '#' ? MARKDOWN_HEADING.exec(line) : null;
  const tokens = markSchedulePhrases(
    tokenize(removeEmphasis(heading ? heading[2] : line)),
  );
  if (heading) {
    return {
      headingLevel: heading[1].length,
      labelToken: findLabelToken(tokens),
      tokens: [],
    };
  }

  const labelLength = isOpeningLabel(tokens)
    ? tokens.length - 1
    : matchLabel(tokens, 0);
  if (
    labelLength !== null &&
    LABEL_ENDINGS.includes(getKey(tokens, labelLength))
  ) {
    const taskTokens = tokens.slice(labelLength + 1);
    return {
      headingLevel: taskTokens.length === 0 ? LABEL_LEVEL : null,
      labelToken: findLabelToken(tokens.slice(0, labelLength)),
      tokens: taskTokens,
    };
  }
  return isTopicLabel(line, tokens)
    ? { headingLevel: LABEL_LEVEL, labelToken: null, tokens: [] }
    : { headingLevel: null, labelToken: null, tokens };
}

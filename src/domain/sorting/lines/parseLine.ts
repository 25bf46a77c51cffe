import { collapseWhitespace } from '../../text/text';
import { markSchedulePhrases } from '../schedule/markSchedulePhrases';
import { isDayToken } from '../schedule/schedulePhrase';
import {
  matchFirst,
  matchOptional,
  matchPhrases,
  matchSequence,
  matchToken,
} from '../tokens/matchers';
import { getKey, mergeTokens, type Token } from '../tokens/token';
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
const MARKDOWN_BOLD = /\*\*([^* ][^*]*)\*\*/g;

function isLabelToken(token: Token): boolean {
  return isDayToken(token) || token.phrase?.type === 'recurrence';
}

const matchListLabel = matchPhrases(LIST_LABELS);
const matchTopicLabel = matchPhrases(TOPIC_LABELS);
const matchLaterLabel = matchPhrases(LATER_LABELS);
const matchDay = matchToken(isLabelToken);

/** "To do", "To do tomorrow", "Tomorrow" or "Tomorrow's tasks". */
const matchLabel = matchFirst(
  matchLaterLabel,
  matchSequence(matchListLabel, matchOptional(matchDay)),
  matchSequence(matchDay, matchOptional(matchListLabel)),
);

function findLabelToken(label: Token[]): Token | null {
  return matchLaterLabel(label, 0) === label.length
    ? mergeTokens(label, 'schedule', {
        type: 'bucket',
        bucket: 'later',
        form: 'standalone',
      })
    : label.find(isLabelToken) ?? null;
}

/** "Work:" or "**Work**". */
function isTopicLabel(line: string, tokens: Token[]): boolean {
  const topicLength = matchTopicLabel(tokens, 0);
  return topicLength === tokens.length
    ? line.startsWith('**')
    : topicLength === tokens.length - 1 && tokens[topicLength].key === ':';
}

function readTokens(text: string): Token[] {
  const plainText = text.includes('**')
    ? collapseWhitespace(text.replace(MARKDOWN_BOLD, '$1'))
    : text;
  return markSchedulePhrases(tokenize(plainText));
}

/** Separates a heading or a leading label from the tasks on `line`. */
export function parseLine(line: string): ParsedLine {
  const heading = line[0] === '#' ? MARKDOWN_HEADING.exec(line) : null;
  const tokens = readTokens(heading ? heading[2] : line);
  if (heading) {
    return {
      headingLevel: heading[1].length,
      labelToken: findLabelToken(tokens),
      tokens: [],
    };
  }

  const labelLength = matchLabel(tokens, 0);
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

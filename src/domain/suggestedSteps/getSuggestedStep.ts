import { tokenizeTitle } from '../sorting/classification/tokenizeTitle';
import type { Task } from '../tasks/task';
import { DEFAULT_TYPE_IDS, type DefaultTypeName } from '../taskTypes/taskType';
import { STEPS_BY_TYPE } from './stepsByType';
import { STEPS_BY_VERB, type VerbStep } from './stepsByVerb';

const TYPE_NAMES = Object.keys(DEFAULT_TYPE_IDS) as DefaultTypeName[];

/** The longest phrase is the most specific: "take out trash", "take out", "take". */
const VERB_PHRASE_WORD_COUNTS = [3, 2, 1];

const STEPS_BY_VERB_PHRASE = new Map<string, VerbStep>(
  Object.entries(STEPS_BY_VERB).flatMap(([verbPhrases, verbStep]) =>
    verbPhrases.split(', ').map(verbPhrase => [verbPhrase, verbStep] as const),
  ),
);

function findVerbStep(
  verbPhrase: string,
  typeName: DefaultTypeName,
): string | undefined {
  const verbStep = STEPS_BY_VERB_PHRASE.get(verbPhrase);
  return typeof verbStep === 'object'
    ? verbStep[typeName] ?? verbStep.default
    : verbStep;
}

/** A two-minute action that starts the task, chosen by the verb of `title`, else by `typeId`. */
export function getSuggestedStep({
  title,
  typeId,
}: Pick<Task, 'title' | 'typeId'>): string {
  const typeName =
    TYPE_NAMES.find(name => DEFAULT_TYPE_IDS[name] === typeId) ?? 'Other';
  const words = tokenizeTitle(title);
  const verbStep = VERB_PHRASE_WORD_COUNTS.map(wordCount =>
    findVerbStep(words.slice(0, wordCount).join(' '), typeName),
  ).find(step => step !== undefined);
  return verbStep ?? STEPS_BY_TYPE[typeName];
}

import { tokenizeTitle } from '../sorting/classification/tokenizeTitle';
import type { Task } from '../tasks/task';
import { DEFAULT_TYPE_IDS, type DefaultTypeName } from '../taskTypes/taskType';
import { STEPS_BY_TYPE } from './stepsByType';
import { STEPS_BY_VERB, type VerbStep } from './stepsByVerb';

const TYPE_NAMES = Object.keys(DEFAULT_TYPE_IDS) as DefaultTypeName[];
const PARTICLES = [
  'away',
  'back',
  'down',
  'in',
  'off',
  'out',
  'together',
  'up',
];

const STEPS_BY_VERB_PHRASE = new Map<string, VerbStep>(
  Object.entries(STEPS_BY_VERB).flatMap(([verbPhrases, verbStep]) =>
    verbPhrases.split(', ').map(verbPhrase => [verbPhrase, verbStep] as const),
  ),
);

/** The verb phrases that `words` may start with, the most specific first. */
function listVerbPhrases(words: string[]): string[] {
  const [verb = ''] = words;
  // "Pick the kids up" has the verb "pick up". In "hand cream in the bag", "in" is a preposition.
  const lastWord = words[words.length - 1];
  const separatedVerbs = PARTICLES.includes(lastWord)
    ? [`${verb} ${lastWord}`]
    : [];
  return [
    words.slice(0, 3).join(' '),
    words.slice(0, 2).join(' '),
    ...separatedVerbs,
    verb,
  ];
}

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
  const verbStep = listVerbPhrases(tokenizeTitle(title))
    .map(verbPhrase => findVerbStep(verbPhrase, typeName))
    .find(step => step !== undefined);
  return verbStep ?? STEPS_BY_TYPE[typeName];
}

import type { DefaultTypeName } from '../../../taskTypes/taskType';
import { CHORE_KEYWORDS } from './choreKeywords';
import { CONTACT_KEYWORDS } from './contactKeywords';
import { ERRAND_KEYWORDS } from './errandKeywords';
import type { KeywordTable } from './keywordTable';
import { OTHER_KEYWORDS } from './otherKeywords';
import { WORK_KEYWORDS } from './workKeywords';

export type KeywordKind = keyof KeywordTable;

export interface Keyword {
  words: string[];
  typeName: DefaultTypeName;
  kind: KeywordKind;
}

const KEYWORD_TABLES: [DefaultTypeName, KeywordTable][] = [
  ['Contact', CONTACT_KEYWORDS],
  ['Work', WORK_KEYWORDS],
  ['Errands', ERRAND_KEYWORDS],
  ['Chores', CHORE_KEYWORDS],
  ['Other', OTHER_KEYWORDS],
];

const VERB_KINDS: KeywordKind[] = ['strongVerbs', 'verbs', 'weakVerbs'];
const TERM_KINDS: KeywordKind[] = ['strongTerms', 'terms', 'weakTerms'];

/** The words of `entry`. A two-word phrase is also spelled as one word: "drop off", "dropoff". */
function listSpellings(entry: string): string[][] {
  const words = entry.split('-');
  return words.length === 2 ? [words, [words.join('')]] : [words];
}

function listKeywords(kind: KeywordKind): Keyword[] {
  return KEYWORD_TABLES.flatMap(([typeName, table]) =>
    Object.values(table[kind])
      .flatMap(group => group.match(/\S+/g) ?? [])
      .flatMap(listSpellings)
      .map(words => ({ words, typeName, kind })),
  );
}

export function listVerbs(): Keyword[] {
  return VERB_KINDS.flatMap(listKeywords);
}

export function listTerms(): Keyword[] {
  return TERM_KINDS.flatMap(listKeywords);
}

export function isVerb(keyword: Keyword): boolean {
  return VERB_KINDS.includes(keyword.kind);
}

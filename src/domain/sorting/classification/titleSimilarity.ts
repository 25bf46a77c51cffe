import type { DefaultTypeName } from '../../taskTypes/taskType';
import { findLeadingVerb } from './findKeywords';
import { tokenizeNormalizedTitle } from './tokenizeTitle';
import { listWordForms } from './wordForms';
import { AMERICAN_SPELLINGS, GENERIC_WORDS } from './wordLists';

/** The first distinctive word usually names the subject: "guitar scales", "guitar chords". */
const SUBJECT_WORD_WEIGHT = 2;

/** A count, a clock time, an ordinal or one letter: "12", "3pm", "20th", "b". */
const NUMBER_OR_INITIAL = /^(\d+(am|pm|st|nd|rd|th)?|[a-z])$/;

export interface TitleFeatures {
  /** The type of the leading verb. undefined when the title starts with no known verb. */
  verbTypeName: DefaultTypeName | undefined;
  /** The words that name the subject: not the leading verb, a number or a generic word. */
  distinctiveWords: string[];
  formsByDistinctiveWord: string[][];
  /** The forms of every word. */
  allForms: string[];
}

/** Two words are the same when they share one of these forms. */
function listComparableForms(word: string): string[] {
  return listWordForms(word).map(form => AMERICAN_SPELLINGS.get(form) ?? form);
}

function isDistinctive(word: string): boolean {
  return !GENERIC_WORDS.has(word) && !NUMBER_OR_INITIAL.test(word);
}

/** Without an object, the end of the verb phrase is the subject: "wash hair", "stretch". */
function listDistinctiveWords(
  words: string[],
  verbWordCount: number,
): string[] {
  const objectWords = words.slice(verbWordCount).filter(isDistinctive);
  return objectWords.length > 0
    ? objectWords
    : words.filter(isDistinctive).slice(-1);
}

export function getTitleFeatures(normalizedTitle: string): TitleFeatures {
  const words = tokenizeNormalizedTitle(normalizedTitle);
  const verb = findLeadingVerb(words);
  const distinctiveWords = listDistinctiveWords(words, verb?.words.length ?? 0);
  return {
    verbTypeName: verb?.typeName,
    distinctiveWords,
    formsByDistinctiveWord: distinctiveWords.map(listComparableForms),
    allForms: words.flatMap(listComparableForms),
  };
}

/** "Send report" and "write report" share their object, but are different kinds of task. */
function haveConflictingVerbs(
  first: TitleFeatures,
  second: TitleFeatures,
): boolean {
  return (
    first.verbTypeName !== undefined &&
    second.verbTypeName !== undefined &&
    first.verbTypeName !== second.verbTypeName
  );
}

/** The weight of the distinctive words of `title` that `other` has, minus that of the rest. */
function getOverlapScore(
  title: TitleFeatures,
  other: TitleFeatures,
  firstWordWeight: number,
): number {
  return title.formsByDistinctiveWord.reduce((score, forms, index) => {
    const weight = index === 0 ? firstWordWeight : 1;
    const isShared = forms.some(form => other.allForms.includes(form));
    return isShared ? score + weight : score - weight;
  }, 0);
}

function haveMostlySharedWords(
  first: TitleFeatures,
  second: TitleFeatures,
  firstWordWeight = 1,
): boolean {
  const score =
    getOverlapScore(first, second, firstWordWeight) +
    getOverlapScore(second, first, firstWordWeight);
  return score > 0;
}

/** The strict similarity: "buy paint" and "order paint brushes", but not "gym" and "call the gym". */
export function haveSameAction(
  first: TitleFeatures,
  second: TitleFeatures,
): boolean {
  return (
    first.verbTypeName === second.verbTypeName &&
    haveMostlySharedWords(first, second)
  );
}

/** The loose similarity: "practise guitar scales" and "guitar chords". */
export function haveSameSubject(
  first: TitleFeatures,
  second: TitleFeatures,
): boolean {
  return (
    !haveConflictingVerbs(first, second) &&
    haveMostlySharedWords(first, second, SUBJECT_WORD_WEIGHT)
  );
}

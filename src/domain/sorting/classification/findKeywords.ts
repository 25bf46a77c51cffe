import type { TrieNode } from '../tokens/trie';
import { isVerb, type Keyword } from './keywords/listKeywords';
import { getKeywordTrie, type KeywordEntry } from './keywordTrie';
import { listWordForms } from './wordForms';

export interface KeywordMatch {
  keyword: Keyword;
  /** The index of the keyword's first word in the title. */
  wordIndex: number;
}

/**
 * "Book" is a verb at the start of a title, and a term elsewhere. A verb that has no entry as a
 * term counts there as a weak term.
 */
function getKeyword(
  { verb, term }: KeywordEntry,
  isLeading: boolean,
): Keyword | undefined {
  if (isLeading) {
    return verb ?? term;
  }
  return term ?? (verb && { ...verb, kind: 'weakTerms' });
}

/** The longest keyword that starts at `startIndex`. A word as written wins over its base forms. */
function findLongestKeyword(
  formsByWord: string[][],
  startIndex: number,
): Keyword | undefined {
  let longest: Keyword | undefined;

  function visitNode(node: TrieNode<KeywordEntry>, wordIndex: number): void {
    const keyword = node.value && getKeyword(node.value, startIndex === 0);
    if (keyword && keyword.words.length > (longest?.words.length ?? 0)) {
      longest = keyword;
    }
    formsByWord[wordIndex]?.forEach(form => {
      const child = node.children?.get(form);
      if (child) {
        visitNode(child, wordIndex + 1);
      }
    });
  }

  visitNode(getKeywordTrie(), startIndex);
  return longest;
}

/** The keywords in `words`, in order. The words of a matched phrase do not match again. */
export function findKeywords(words: string[]): KeywordMatch[] {
  const formsByWord = words.map(listWordForms);
  const matches: KeywordMatch[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const keyword = findLongestKeyword(formsByWord, wordIndex);
    if (keyword) {
      matches.push({ keyword, wordIndex });
    }
    wordIndex += keyword?.words.length ?? 1;
  }
  return matches;
}

export function findLeadingVerb(words: string[]): Keyword | undefined {
  const keyword = findLongestKeyword(words.map(listWordForms), 0);
  return keyword && isVerb(keyword) ? keyword : undefined;
}

import { createTrieNode, insertPhrase, type TrieNode } from '../tokens/trie';
import { listTerms, listVerbs, type Keyword } from './keywords/listKeywords';

export interface KeywordEntry {
  verb?: Keyword;
  term?: Keyword;
}

let cachedTrie: TrieNode<KeywordEntry> | undefined;

function buildKeywordTrie(): TrieNode<KeywordEntry> {
  const root = createTrieNode<KeywordEntry>();
  for (const verb of listVerbs()) {
    insertPhrase(root, verb.words).value = { verb };
  }
  for (const term of listTerms()) {
    const node = insertPhrase(root, term.words);
    node.value = { ...node.value, term };
  }
  return root;
}

/** Builds the trie on the first call, so that it adds nothing to the app's start-up time. */
export function getKeywordTrie(): TrieNode<KeywordEntry> {
  cachedTrie ??= buildKeywordTrie();
  return cachedTrie;
}

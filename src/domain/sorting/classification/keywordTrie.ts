import { listTerms, listVerbs, type Keyword } from './keywords/listKeywords';

/** The path from the root spells a phrase, one word per edge. */
export interface TrieNode {
  verb?: Keyword;
  term?: Keyword;
  children?: Map<string, TrieNode>;
}

let cachedTrie: TrieNode | undefined;

/** Returns the node of `words`, after creating the nodes that are missing. */
function insertPhrase(root: TrieNode, words: string[]): TrieNode {
  return words.reduce((node, word) => {
    node.children ??= new Map();
    const child = node.children.get(word) ?? {};
    node.children.set(word, child);
    return child;
  }, root);
}

function buildKeywordTrie(): TrieNode {
  const root: TrieNode = {};
  for (const verb of listVerbs()) {
    insertPhrase(root, verb.words).verb = verb;
  }
  for (const term of listTerms()) {
    insertPhrase(root, term.words).term = term;
  }
  return root;
}

/** Builds the trie on the first call, so that it adds nothing to the app's start-up time. */
export function getKeywordTrie(): TrieNode {
  cachedTrie ??= buildKeywordTrie();
  return cachedTrie;
}

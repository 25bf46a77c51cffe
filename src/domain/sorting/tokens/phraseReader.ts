import type { ReadResult, Token } from './token';

export type PhraseReader<Value> = (
  tokens: Token[],
  index: number,
) => ReadResult<Value> | null;

export interface TrieNode<Value> {
  /** null unless a phrase ends at this node. */
  value: Value | null;
  children: Map<string, TrieNode<Value>> | null;
}

function insertPhrase<Value>(
  root: TrieNode<Value>,
  phrase: string,
  value: Value,
): void {
  let node = root;
  for (const word of phrase.split(' ')) {
    const children = node.children ?? new Map<string, TrieNode<Value>>();
    node.children = children;
    node = children.get(word) ?? { value: null, children: null };
    children.set(word, node);
  }
  node.value = value;
}

type PhraseRow<Value> = [phrases: string[], value: Value];

/** Each edge of the trie is one word. */
export function buildTrie<Value>(rows: PhraseRow<Value>[]): TrieNode<Value> {
  const root: TrieNode<Value> = { value: null, children: null };
  for (const [phrases, value] of rows) {
    phrases.forEach(phrase => insertPhrase(root, phrase, value));
  }
  return root;
}

/** The reader returns the value of the longest phrase in `rows` that starts at its index. */
export function createPhraseReader<Value>(
  rows: PhraseRow<Value>[],
): PhraseReader<Value> {
  const root = buildTrie(rows);
  return (tokens, startIndex) => {
    let result: ReadResult<Value> | null = null;
    let node: TrieNode<Value> | undefined = root;
    for (let index = startIndex; node && index < tokens.length; index++) {
      node = node.children?.get(tokens[index].key);
      if (node && node.value !== null) {
        result = { value: node.value, endIndex: index + 1 };
      }
    }
    return result;
  };
}

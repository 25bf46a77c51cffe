import type { ReadResult, Token } from './token';
import { buildTrie, type PhraseRow, type TrieNode } from './trie';

export type PhraseReader<Value> = (
  tokens: Token[],
  index: number,
) => ReadResult<Value> | null;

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

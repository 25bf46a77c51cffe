/** The path from the root spells a phrase, one word per edge. */
export interface TrieNode<Value> {
  /** null unless a phrase ends at this node. */
  value: Value | null;
  children: Map<string, TrieNode<Value>> | null;
}

export function createTrieNode<Value>(): TrieNode<Value> {
  return { value: null, children: null };
}

/** Returns the node of `words`, after creating the nodes that are missing. */
export function insertPhrase<Value>(
  root: TrieNode<Value>,
  words: string[],
): TrieNode<Value> {
  let node = root;
  for (const word of words) {
    node.children ??= new Map();
    const child = node.children.get(word) ?? createTrieNode();
    node.children.set(word, child);
    node = child;
  }
  return node;
}

export type PhraseRow<Value> = [phrases: string[], value: Value];

export function buildTrie<Value>(rows: PhraseRow<Value>[]): TrieNode<Value> {
  const root = createTrieNode<Value>();
  for (const [phrases, value] of rows) {
    for (const phrase of phrases) {
      insertPhrase(root, phrase.split(' ')).value = value;
    }
  }
  return root;
}

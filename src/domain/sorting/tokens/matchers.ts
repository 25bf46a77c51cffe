import type { Token } from './token';
import { buildTrie, type TrieNode } from './trie';

/** Returns the index after a match that starts at `index`, or null. Matchers never backtrack. */
export interface Matcher {
  (tokens: Token[], index: number): number | null;
  /** The keys that a match can start with, where they are known. `matchFirst` indexes by them. */
  firstKeys?: string[];
}

/** Bounds every repetition, so that matching at each index of a line takes linear time. */
const MAX_REPEAT_COUNT = 6;

/** Matches the longest of `phrases`. */
export function matchPhrases(phrases: string[]): Matcher {
  const root = buildTrie([[phrases, true]]);
  const matcher: Matcher = (tokens, startIndex) => {
    let endIndex: number | null = null;
    let node: TrieNode<boolean> | undefined = root;
    for (let index = startIndex; node && index < tokens.length; index++) {
      node = node.children?.get(tokens[index].key);
      endIndex = node?.value ? index + 1 : endIndex;
    }
    return endIndex;
  };
  matcher.firstKeys = [...(root.children?.keys() ?? [])];
  return matcher;
}

export function matchToken(predicate: (token: Token) => boolean): Matcher {
  return (tokens, index) =>
    index < tokens.length && predicate(tokens[index]) ? index + 1 : null;
}

export function matchSequence(...matchers: Matcher[]): Matcher {
  const sequence = matchers.reduceRight(
    (matchRest, matcher) => (tokens, index) => {
      const endIndex = matcher(tokens, index);
      return endIndex === null ? null : matchRest(tokens, endIndex);
    },
  );
  sequence.firstKeys = matchers[0].firstKeys;
  return sequence;
}

function chainAlternatives(first: Matcher, second: Matcher): Matcher {
  return (tokens, index) => first(tokens, index) ?? second(tokens, index);
}

/** Matches as the first of `matchers` that succeeds. */
export function matchFirst(...matchers: Matcher[]): Matcher {
  if (!matchers.every(matcher => matcher.firstKeys)) {
    return matchers.reduce(chainAlternatives);
  }
  const matchersByKey = new Map<string, Matcher>();
  for (const alternative of matchers) {
    alternative.firstKeys?.forEach(key => {
      const earlier = matchersByKey.get(key);
      matchersByKey.set(
        key,
        earlier ? chainAlternatives(earlier, alternative) : alternative,
      );
    });
  }
  const matcher: Matcher = (tokens, index) =>
    index < tokens.length
      ? matchersByKey.get(tokens[index].key)?.(tokens, index) ?? null
      : null;
  matcher.firstKeys = [...matchersByKey.keys()];
  return matcher;
}

export function matchOptional(matcher: Matcher): Matcher {
  return (tokens, index) => matcher(tokens, index) ?? index;
}

/** Matches 0 to `MAX_REPEAT_COUNT` times. */
export function matchRepeated(matcher: Matcher): Matcher {
  return (tokens, startIndex) => {
    let index = startIndex;
    for (let count = 0; count < MAX_REPEAT_COUNT; count++) {
      const endIndex = matcher(tokens, index);
      if (endIndex === null) {
        break;
      }
      index = endIndex;
    }
    return index;
  };
}

/** Succeeds where `matcher` does, and consumes no token. */
export function matchLookahead(matcher: Matcher): Matcher {
  return (tokens, index) => (matcher(tokens, index) === null ? null : index);
}

/** Succeeds where `matcher` fails, and consumes no token. */
export function matchNegativeLookahead(matcher: Matcher): Matcher {
  return (tokens, index) => (matcher(tokens, index) === null ? index : null);
}

/** Matches `matcher` after at most `maxSkipCount` tokens that satisfy `canSkip`. */
export function matchWithin(
  maxSkipCount: number,
  canSkip: (token: Token) => boolean,
  matcher: Matcher,
): Matcher {
  return (tokens, startIndex) => {
    const lastIndex = Math.min(startIndex + maxSkipCount, tokens.length - 1);
    for (let index = startIndex; index <= lastIndex; index++) {
      const endIndex = matcher(tokens, index);
      if (endIndex !== null || !canSkip(tokens[index])) {
        return endIndex;
      }
    }
    return null;
  };
}

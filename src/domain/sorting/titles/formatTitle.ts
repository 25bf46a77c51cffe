import {
  hasOnlyWords,
  isSeparator,
  joinTokens,
  type Token,
} from '../tokens/token';

/** URLs, email addresses and names such as "iPhone" keep their first letter. */
const CASE_SENSITIVE_START = /^(https?:|www\.|[a-z][A-Z][a-z]|[^ @]+@)/;

export function capitalizeTitle(title: string): string {
  return CASE_SENSITIVE_START.test(title)
    ? title
    : title.charAt(0).toUpperCase() + title.slice(1);
}

/** Removes the separators that an extracted phrase left at an end or doubled. */
function removeStraySeparators(tokens: Token[]): Token[] {
  const keptTokens: Token[] = [];
  for (const token of tokens) {
    const isRedundant =
      keptTokens.length === 0
        ? isSeparator(token)
        : (token.key === ',' || token.key === '-') &&
          token.key === keptTokens[keptTokens.length - 1].key;
    if (!isRedundant) {
      keptTokens.push(token);
    }
  }
  while (
    keptTokens.length > 0 &&
    isSeparator(keptTokens[keptTokens.length - 1])
  ) {
    keptTokens.pop();
  }
  return keptTokens;
}

export function formatTitle(tokens: Token[]): string {
  return capitalizeTitle(
    joinTokens(hasOnlyWords(tokens) ? tokens : removeStraySeparators(tokens)),
  );
}

import { getKey, type Token } from '../tokens/token';
import { isStandaloneVerb, isVerb } from '../tokens/verbPhrases';
import { HESITATIONS } from '../wordLists/fillerPhrases';
import { NON_FINAL_WORDS } from '../wordLists/functionWords';

function isUpperCase(token: Token): boolean {
  return token.text === token.text.toUpperCase();
}

function isPhraseIncomplete(lastKey: string): boolean {
  return (
    NON_FINAL_WORDS.has(lastKey) ||
    (isVerb(lastKey) && !isStandaloneVerb(lastKey))
  );
}

/** Removes "um" and "uh", with the commas that only mark the pause: "call, um, the dentist". */
export function removeHesitations(tokens: Token[]): Token[] {
  if (!tokens.some(token => HESITATIONS.has(token.key))) {
    return tokens;
  }
  const isLineUpperCase = tokens.every(isUpperCase);
  const keptTokens: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    // "the ER" is a name.
    const isAcronym = isUpperCase(token) && !isLineUpperCase;
    if (!HESITATIONS.has(token.key) || isAcronym) {
      keptTokens.push(token);
    } else if (getKey(tokens, index + 1) === ',') {
      index++;
      const lastIndex = keptTokens.length - 1;
      if (
        getKey(keptTokens, lastIndex) === ',' &&
        isPhraseIncomplete(getKey(keptTokens, lastIndex - 1))
      ) {
        keptTokens.pop();
      }
    }
  }
  return keptTokens;
}

import {
  collapseWhitespace,
  countCodePoints,
  formatNumber,
} from '../text/text';

export const MAX_TITLE_LENGTH = 200;
export const MAX_REMAINING_MINUTES = 9999;

export function normalizeTitle(title: string): string {
  return collapseWhitespace(title.normalize('NFC').replace(/\p{Cc}/gu, ' '));
}

/** Returns the message to show beside the field, or null when `text` fits. */
export function getLengthError(text: string, maxLength: number): string | null {
  const length = countCodePoints(text);
  return length > maxLength
    ? `That’s ${formatNumber(length)} characters. The limit is ${formatNumber(
        maxLength,
      )}.`
    : null;
}

export function getTitleError(title: string): string | null {
  const normalizedTitle = normalizeTitle(title);
  return normalizedTitle === ''
    ? 'Give it a few words.'
    : getLengthError(normalizedTitle, MAX_TITLE_LENGTH);
}

/** Returns null unless `text` is an integer from 1 to `MAX_REMAINING_MINUTES`. */
export function parseMinutes(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  const minutes = Number(digits);
  return /^\d+$/.test(digits) &&
    minutes >= 1 &&
    minutes <= MAX_REMAINING_MINUTES
    ? minutes
    : null;
}

const LINE_BREAKS_AND_TABS = /[\t\n\v\f\r\u0085\u2028\u2029]+/g;
/** Control characters and unpaired surrogates, which SQLite bindings and UTF-8 do not preserve. */
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

/** Returns `input` as one trimmed line without control characters. */
export function sanitizeName(input: string): string {
  return input.replace(LINE_BREAKS_AND_TABS, ' ').replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Sanitizes each line of `input`. Returns null when no text remains. */
export function sanitizeNote(input: string): string | null {
  return input.split('\n').map(sanitizeName).join('\n').trim() || null;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Shortens `text` to at most `maxLength` code points, including a final ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  // A code point is at most two UTF-16 units, so this prefix is enough to detect an overflow.
  const codePoints = Array.from(text.slice(0, 2 * (maxLength + 1)));
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Two names are duplicates when their keys are equal. */
export function getNameKey(name: string): string {
  return collapseWhitespace(name.normalize('NFC').toLowerCase().replaceAll('’', "'"));
}

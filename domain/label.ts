import { MAX_LABEL_LENGTH } from './limits';

/** Combining marks, variation selectors, the keycap, skin tones and the tags of a regional flag. */
const MODIFIER = '[\\u0300-\\u036F\\uFE0E\\uFE0F\\u20E3\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]';
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
/** One visible character, including a joined emoji. Hermes has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN = new RegExp(`${FLAG}|[^](?:${MODIFIER}|\\u200D[^])*`, 'gu');

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

/**
 * Returns `editedLabel` within `MAX_LABEL_LENGTH` UTF-16 code units. It drops whole characters
 * from the end of the inserted text, and keeps the part of `previousLabel` that follows it.
 */
export function limitLabel(editedLabel: string, previousLabel: string): string {
  if (editedLabel.length <= MAX_LABEL_LENGTH) return editedLabel;

  const graphemes = splitGraphemes(editedLabel);
  const previousGraphemes = splitGraphemes(previousLabel);
  let suffix = '';
  while (previousGraphemes.length > 0 && previousGraphemes.pop() === graphemes.at(-1)) {
    suffix = graphemes.pop() + suffix;
  }

  let prefix = '';
  for (const grapheme of graphemes) {
    if (prefix.length + grapheme.length + suffix.length > MAX_LABEL_LENGTH) break;
    prefix += grapheme;
  }
  return prefix + suffix;
}

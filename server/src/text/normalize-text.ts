/** The bound of Unicode's Stream-Safe Text Format. Normalizing a run of combining marks takes quadratic time. */
const MAX_COMBINING_MARKS = 30;
const EXCESS_MARKS_PATTERN = new RegExp(`\\p{M}{${MAX_COMBINING_MARKS + 1}}`, 'u');

export function hasExcessCombiningMarks(text: string): boolean {
  return EXCESS_MARKS_PATTERN.test(text);
}

/** Returns `text` in NFC, because keys compare as bytes, and with no lone surrogate, which MySQL's JSON rejects. */
export function normalizeText(text: string): string {
  if (hasExcessCombiningMarks(text)) {
    throw new RangeError(`A string has more than ${MAX_COMBINING_MARKS} consecutive combining marks`);
  }
  return text.toWellFormed().normalize();
}

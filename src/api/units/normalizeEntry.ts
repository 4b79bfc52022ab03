/** Longer than any real entry; bounds the work that pasted text can cause. */
export const MAX_ENTRY_LENGTH = 64;

/** Maps what keyboards and pasted documents produce to lowercase ASCII with single spaces. */
export function normalizeEntry(text: string): string {
  return (
    text
      .replace(/[‘’‚‛′ʹʼ´`]/g, "'")
      .replace(/[“”„‟″ʺ]|''/g, '"')
      // Decomposition alone would turn 3½ into 31⁄2.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+(?=[⁄∕/])/g, ' $&')
      // It would also turn the area 12 ft² into 12 ft 2.
      .replace(/[²³]$/, '^$&')
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]|[\u200b-\u200f\u2060]/g, '')
      .replace(/[⁄∕]/g, '/')
      .replace(/[‐-―−]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}

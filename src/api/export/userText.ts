const MAX_FILE_STEM_LENGTH = 40;
const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** Replaces line breaks, and the code points that XML forbids, with a space. */
export function flattenText(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}\u2028\u2029\ufffe\uffff]+/gu, ' ').trim();
}

/** For the content of an HTML or SVG element. No user text goes into an attribute. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>]/g, (character) => XML_ENTITIES[character]);
}

/** Each part's letters and digits, joined by hyphens. Two parts stay under 255 bytes. */
export function createFileStem(projectName: string, documentName: string): string {
  const shortName = Array.from(projectName.normalize()).slice(0, MAX_FILE_STEM_LENGTH).join('');
  return `${shortName} ${documentName}`
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .join('-');
}

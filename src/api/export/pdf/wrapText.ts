import { measureTextEm } from '../../drawing/placedText';
import { flattenText } from '../userText';

/** Splits a word that is wider than a line, such as a long email address. */
function splitWord(word: string, maxWidthEm: number): string[] {
  if (measureTextEm(word) <= maxWidthEm) return [word];
  return fillLines(Array.from(word), '', maxWidthEm);
}

function fillLines(parts: readonly string[], separator: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  const separatorEm = measureTextEm(separator);
  let lineWidthEm = Infinity;
  for (const part of parts) {
    const partEm = measureTextEm(part);
    lineWidthEm += separatorEm + partEm;
    if (lineWidthEm <= maxWidthEm) {
      lines[lines.length - 1] += separator + part;
    } else {
      lines.push(part);
      lineWidthEm = partEm;
    }
  }
  return lines;
}

/** Keeps a phrase whole if it fits a line, and otherwise a number with its fraction or unit. */
function splitPhrase(phrase: string, maxWidthEm: number): string[] {
  if (measureTextEm(phrase) <= maxWidthEm) return [phrase];
  return phrase
    .split(/ +(?!\d+\/\d+"|(?:mm?|ft)\b|·)/)
    .flatMap((word) => splitWord(word, maxWidthEm));
}

/** Breaks `text` into lines, by preference after a middle dot. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const line = flattenText(text);
  if (measureTextEm(line) <= maxWidthEm) return [line];
  const phrases = line
    .split(' · ')
    .map((phrase, index, { length }) => (index < length - 1 ? `${phrase} ·` : phrase));
  return fillLines(
    phrases.flatMap((phrase) => splitPhrase(phrase, maxWidthEm)),
    ' ',
    maxWidthEm,
  );
}

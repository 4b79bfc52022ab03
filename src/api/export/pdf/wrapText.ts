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

/** Breaks `text` into lines, never between a number and its fraction or unit. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const line = flattenText(text);
  if (measureTextEm(line) <= maxWidthEm) return [line];
  const words = line.split(/ +(?!\d+\/\d+"|(?:mm?|ft)\b|·)/);
  return fillLines(
    words.flatMap((word) => splitWord(word, maxWidthEm)),
    ' ',
    maxWidthEm,
  );
}

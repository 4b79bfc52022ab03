/** A length that wraps before its fraction or its unit reads as a different length. */
export function keepLengthsTogether(text: string): string {
  return text.replace(/(\d) (?=\d+\/\d|(?:mm?|ft|pies)\b)/g, '$1\u00a0');
}

/** The content of each `text` element that has any, still escaped. */
export function listSvgTexts(markup: string): string[] {
  return [...markup.matchAll(/>([^<]+)<\/text>/g)].map(([, text]) => text);
}

import type { Catalog } from '../i18n/catalog';
import type { Translator } from '../i18n/translator';

type ColumnName = keyof Catalog['documents']['columns'];

export function listColumnTitles(t: Translator, names: readonly ColumnName[]): string[] {
  return names.map((name) => t(`documents.columns.${name}`));
}

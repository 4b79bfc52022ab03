import { createInstance, type i18n, type TFunction } from 'i18next';

import { CATALOGS, type Catalog, type Language } from './catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

export type Translator = TFunction;

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With inline resources and initAsync off, the instance is ready when init returns.
  void instance.init({
    lng: language,
    initAsync: false,
    resources: { en: { translation: CATALOGS.en }, es: { translation: CATALOGS.es } },
    // Lengths contain quotes and slashes. Each serializer escapes for its own format.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** For text outside React, such as a document in a language other than the app's. */
export function createTranslator(language: Language): Translator {
  return createI18n(language).t;
}

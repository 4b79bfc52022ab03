import { en } from './en';
import { es } from './es';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** English defines the keys, so a missing Spanish translation fails the type check. */
export type Catalog = typeof en;

export const CATALOGS: Record<Language, Catalog> = { en, es };

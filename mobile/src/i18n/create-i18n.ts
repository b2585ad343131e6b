import { localeSchema, type Locale } from '@yacht-delivery/contract';
import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './locales/en/index.ts';
import { es } from './locales/es/index.ts';
import { fr } from './locales/fr/index.ts';
import { it } from './locales/it/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const FALLBACK_LOCALE = 'en';

/** The first of the phone's languages that the app has. */
export function findSupportedLocale(languageTags: readonly string[]): Locale {
  const locales = languageTags.flatMap(
    (tag) => localeSchema.safeParse(tag.split('-')[0]).data ?? [],
  );
  return locales[0] ?? FALLBACK_LOCALE;
}

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: FALLBACK_LOCALE,
    resources: { en, es, fr, it },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as plain text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

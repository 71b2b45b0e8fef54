// Hermes has no Intl.PluralRules, which i18next needs.
import { languageSchema } from '@weftwatch/domain/contracts/members';
import { isProblemCode, isRefusalCode } from '@weftwatch/domain/messages/catalogue';
import { translateStarter } from '@weftwatch/domain/starterLists';
import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import 'intl-pluralrules';
import { initReactI18next } from 'react-i18next';

import { translations } from './translations';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: mapValues(translations, (translation) => ({ translation })),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text is drawn as text, never parsed as markup.
  interpolation: { escapeValue: false },
});

/** Contracts and the server name a field's problem by its code. Any other text is shown as it is. */
export const translateProblem = (code: string): string => {
  if (isProblemCode(code)) return i18n.t(`problems.${code}`);
  return isRefusalCode(code) ? i18n.t(`refusals.${code}`) : code;
};

/** A name from a starter list in the reader's language. Any other name is shown as it is. */
export const localName = (name: string) =>
  translateStarter(languageSchema.catch('en').parse(i18n.language), name);

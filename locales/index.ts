// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { findKey, mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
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

/**
 * Schemas and the server describe a field's problem with an English sentence from the catalogue.
 * This gives it in the user's language. Any other sentence comes back as it is.
 */
export const translateProblem = (sentence: string): string => {
  const problem = findKey(en.problems, (english) => english === sentence);
  if (problem) return i18n.t(`problems.${problem}`);

  const refusal = findKey(en.refusals, (english) => english === sentence);
  return refusal ? i18n.t(`refusals.${refusal}`) : sentence;
};

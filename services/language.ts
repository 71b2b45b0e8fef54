import { languageSchema, type Language } from '@weftwatch/domain/contracts/members';
import { getLocales } from 'expo-localization';

import { i18n } from '@/locales';

import { readValue, saveValue, warnNotSaved } from './storage/savedValues';
import type { KeyValueStore } from './storage/stores';

const known = (code: string | null) => languageSchema.safeParse(code).data;

export const currentLanguage = () => known(i18n.language) ?? 'en';

/** The language chosen on this phone, or else the first of the phone's own that we speak. */
export const restoreLanguage = async (storage: KeyValueStore) => {
  const ofPhone = getLocales().map(({ languageCode }) => known(languageCode));
  await i18n.changeLanguage(
    (await readValue(storage, 'language')) ?? ofPhone.find(Boolean) ?? 'en',
  );
};

export const chooseLanguage = async (storage: KeyValueStore, language: Language) => {
  await i18n.changeLanguage(language);
  await saveValue(storage, 'language', language).catch(warnNotSaved);
};

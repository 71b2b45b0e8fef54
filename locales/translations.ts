import type { Language } from '@weftwatch/domain/contracts/members';

import { en, type Translation } from './en';

export const translations: Record<Language, Translation> = { en, hi: en, gu: en };

import type { Language } from '@weftwatch/domain/contracts/members';

import { en, type Translation } from './en';
import { gu } from './gu';
import { hi } from './hi';

export const translations: Record<Language, Translation> = { en, hi, gu };

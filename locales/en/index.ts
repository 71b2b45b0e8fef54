import { problems, refusals } from '@weftwatch/domain/messages/catalogue';
import { mapValues } from 'es-toolkit';

import { common } from './common';

export const en = {
  common,
  problems,
  refusals: mapValues(refusals, ({ message }) => message),
};

/** English sets the keys. Give each other language this type, and a missing key will not compile. */
export type Translation = typeof en;

import { problems, refusals } from '@weftwatch/domain/messages/catalogue';
import { mapValues } from 'es-toolkit';

import * as common from './common';
import * as floor from './floor';
import * as people from './people';
import * as records from './records';
import * as reports from './reports';
import * as settings from './settings';

export const en = {
  ...common,
  ...people,
  ...settings,
  ...floor,
  ...records,
  ...reports,
  problems,
  refusals: mapValues(refusals, ({ message }) => message),
};

/** English sets the keys. Give each other language this type, and a missing key will not compile. */
export type Translation = typeof en;

import type { Translation } from '../en';
import * as common from './common';
import * as floor from './floor';
import * as messages from './messages';
import * as people from './people';
import * as records from './records';
import * as reports from './reports';
import * as settings from './settings';

/** Model-translated from the English. */
export const hi: Translation = {
  ...common,
  ...floor,
  ...messages,
  ...people,
  ...records,
  ...reports,
  ...settings,
};

import type * as Api from '@weftwatch/domain/contracts/types';
import { pick } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { Style } from '../../db/models/Style';

export const NO_STYLE = 'No style';

export const listStyles = (context: Context) =>
  Style.findAll({ ...within(context), order: ['nameKey'], raw: true });

export const loadStyleNames = async (context: Context) =>
  new Map<string | null, string>((await listStyles(context)).map(({ id, name }) => [id, name]));

export const presentStyle = (style: Api.Style): Api.Style =>
  pick(style, ['id', 'name', 'picksPerMetre', 'ratedPicksPerMin', 'active']);

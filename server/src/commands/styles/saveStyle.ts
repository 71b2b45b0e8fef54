import type * as Api from '@weftwatch/domain/contracts/types';
import { nameKey } from '@weftwatch/domain/names';
import { orNotFound } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { lock } from '../../db/locks';
import { Style } from '../../db/models/Style';
import { refuseIfFull } from '../../db/refuseIfFull';
import { lockName } from '../../db/sql/write/postgres';
import { presentStyle } from '../../queries/settings/listStyles';
import { publishResync } from '../notices/publish';
import { retiredAtOf } from '../writes/choices';

const save = async (context: Context, style: Style) => {
  style.set({ nameKey: nameKey(style.name), retiredAt: retiredAtOf(style, context.now) });
  await style.save({ transaction: context.transaction });
  await publishResync(context);
  return presentStyle(style.get());
};

export const addStyle = async (context: Context, input: Api.NewStyle) => {
  await refuseIfFull(context, 'styles');
  return save(
    context,
    Style.build({ ...input, factoryId: context.factory.id, nameKey: nameKey(input.name) }),
  );
};

export const editStyle = async (context: Context, id: string, change: Api.StyleEdit) => {
  const style = orNotFound(await Style.findOne({ ...within(context, { id }), lock }));
  return save(context, style.set(change));
};

export const findOrAddStyle = async (context: Context, name: string, picksPerMetre: number) => {
  // Two looms may get beams of one new style at the same moment.
  await lockName(context, `style ${context.factory.id} ${nameKey(name)}`);
  return (
    (await Style.findOne(within(context, { nameKey: nameKey(name) }))) ??
    addStyle(context, { name, picksPerMetre })
  );
};

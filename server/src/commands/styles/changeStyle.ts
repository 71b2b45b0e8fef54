import type * as Api from '@weftwatch/domain/contracts/types';
import { Refusal } from '@weftwatch/domain/refusal';
import { changeToStyle } from '@weftwatch/domain/setups';
import { toIso } from '@weftwatch/domain/time';

import { within, type Context } from '../../db/context';
import { lockLooms } from '../../db/locks';
import { LoomSetup } from '../../db/models/LoomSetup';
import { Style } from '../../db/models/Style';
import { idsOf } from '../../db/rows';
import { publishLooms } from '../notices/publish';
import { checkOffered } from '../writes/choices';
import { voidingOf } from '../writes/voiding';
import type { WriteContext } from '../writes/writes';
import { addSetups, voidSetups } from './storeSetups';

export const findOfferedStyle = async (context: Context, id: string, at: number) =>
  checkOffered(await Style.findOne(within(context, { id })), at, 'styleId');

export const changeStyle = async (
  context: WriteContext,
  { id, styleId, ...input }: Api.NewStyleChange,
) => {
  const at = context.madeAt;
  const style = await findOfferedStyle(context, styleId, at);
  const looms = await lockLooms(context, input.loomIds);
  const loomIds = idsOf(looms);

  await addSetups(context, looms, { id, source: 'styleChange', at, ...changeToStyle(style) });
  await publishLooms(context, loomIds);
  return { record: { id, styleId, loomIds, at: toIso(at) }, loomIds };
};

/** It voids an edit of a loom's speed or density too. Voiding twice succeeds, and the first note stands. */
export const voidStyleChange = async (
  context: WriteContext,
  id: string,
  { loomId, note }: Api.StyleChangeVoid,
) => {
  const setups = await LoomSetup.findAll({
    where: { id, source: ['styleChange', 'loomEdit'], ...(loomId && { loomId }) },
    attributes: ['loomId'],
    transaction: context.transaction,
  });
  if (setups.length === 0) throw new Refusal('not_found');
  // This also refuses another factory's change.
  const loomIds = idsOf(
    await lockLooms(
      context,
      setups.map((setup) => setup.loomId),
    ),
  );

  await voidSetups(context, id, loomIds, voidingOf(context, note));
  await publishLooms(context, loomIds);
  return { record: { id }, loomIds };
};

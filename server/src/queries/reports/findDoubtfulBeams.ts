import type * as Api from '@weftwatch/domain/contracts/types';
import { rateFor } from '@weftwatch/domain/earnings/lines';
import { MAX_WRITE_AGE } from '@weftwatch/domain/limits';
import { orNotFound } from '@weftwatch/domain/refusal';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import { setupAt } from '@weftwatch/domain/setups';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { LoomSetup } from '../../db/models/LoomSetup';
import { groupByLoom, included } from '../../db/rows';
import { loadSetups } from '../looms/loadSetups';
import { listPieceRates } from '../settings/listPieceRates';

/** The beams that changed a loom's style without a supervisor choosing it from the list. */
const loadUncheckedBeams = (context: Context) =>
  LoomSetup.findAll({
    where: {
      styleDensity: { [Op.ne]: null },
      voidedAt: null,
      at: { [Op.gt]: new Date(context.now - MAX_WRITE_AGE) },
    },
    attributes: ['id', 'loomId', 'at', 'styleId', 'styleDensity'],
    include: {
      association: 'loom',
      attributes: ['code'],
      where: { factoryId: context.factory.id },
    },
    order: [['at', 'DESC'], 'id'],
    raw: true,
    nest: true,
  });

/** Those of them that change what is paid: by their style's density, or by its piece rate. */
export const findDoubtfulBeams = async (context: Context) => {
  const beams = await loadUncheckedBeams(context);
  const timelines = await loadSetups(context, [...groupByLoom(beams).keys()]);
  const rates = await listPieceRates(context);

  return beams.flatMap(({ id, loomId, loom, at, styleId, styleDensity }): Api.Check[] => {
    if (!styleId || !styleDensity) return [];
    const timeline = orNotFound(timelines.get(loomId));
    const loomDensity = setupAt(timeline, at.getTime()).picksPerMetre;
    const date = dateAt(context.factory.timeZone, at.getTime());
    const [before, after] = [at.getTime() - 1, at.getTime()].map((instant) =>
      rateFor(rates, { styleId: setupAt(timeline, instant).styleId, date }),
    );
    const changesRate = before?.per !== after?.per || before?.amount !== after?.amount;
    const check = {
      id,
      loomId,
      name: included(loom).code,
      startAt: at.toISOString(),
      endAt: null,
      beam: { id, styleId, styleDensity, loomDensity, changesRate },
    };

    // One may have been typed per inch, and the other rounded per metre.
    if (Math.abs(styleDensity - loomDensity) >= 1) return [{ kind: 'density', ...check }];
    return changesRate ? [{ kind: 'style', ...check }] : [];
  });
};

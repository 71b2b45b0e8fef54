import { orNotFound } from '@weftwatch/domain/refusal';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import { addToDate } from '@weftwatch/domain/time';
import { differenceBy, omit, uniqBy } from 'es-toolkit';

import { assignLooms } from '../../server/src/commands/assignments/assignLooms';
import { setRotation } from '../../server/src/commands/assignments/saveRotation';
import { shareDevice } from '../../server/src/commands/crew/saveDevice';
import { setPieceRate } from '../../server/src/commands/earnings/savePieceRate';
import { addGateway, editGateway } from '../../server/src/commands/gateways/saveGateway';
import { addLooms } from '../../server/src/commands/looms/addLooms';
import { catchUpFactory } from '../../server/src/commands/schedule/catchUpFactory';
import { addShift } from '../../server/src/commands/schedule/saveShift';
import { editFactory } from '../../server/src/commands/settings/editFactory';
import { addDefectType } from '../../server/src/commands/settings/saveDefectType';
import { addStopReason } from '../../server/src/commands/settings/saveStopReason';
import { findOrAddStyle } from '../../server/src/commands/styles/saveStyle';
import { inTransaction, within, type MemberContext } from '../../server/src/db/context';
import { Member } from '../../server/src/db/models/Member';
import { idsOf } from '../../server/src/db/rows';
import { listDevices } from '../../server/src/queries/crew/listDevices';
import { listGateways } from '../../server/src/queries/gateways/listGateways';
import { listLooms } from '../../server/src/queries/looms/listLooms';
import { listShifts } from '../../server/src/queries/schedule/listShifts';
import { listDefectTypes } from '../../server/src/queries/settings/listDefectTypes';
import { listStopReasons } from '../../server/src/queries/settings/listStopReasons';
import type { StandInServices } from '../server/standIns';
import { crew } from './crew';
import { foundFactory, hireCrew } from './hireCrew';
import { defects, gateways, looms, ratesByStyle, shifts, stopReasons } from './layout';

const labelOf = ({ label }: { label: string }) => label;

const addSettings = async (context: MemberContext) => {
  for (const shift of differenceBy(shifts, await listShifts(context), ({ name }) => name)) {
    await addShift(context, shift);
  }
  for (const reason of differenceBy(stopReasons, await listStopReasons(context), labelOf)) {
    await addStopReason(context, reason);
  }
  for (const { label } of differenceBy(defects, await listDefectTypes(context), labelOf)) {
    await addDefectType(context, { label });
  }
  for (const loom of differenceBy(looms, await listLooms(context), ({ code }) => code)) {
    await addLooms(context, { ...omit(loom, ['code', 'style']), codes: [loom.code] });
  }
  await editFactory(context, { escalateMinutes: 15 });
};

const addStylesAndRates = async (context: MemberContext) => {
  const from = dateAt(context.factory.timeZone, context.now);
  await setPieceRate(context, { styleId: null, from, per: 'metre', amount: '0.45' });
  for (const { style, picksPerMetre } of uniqBy(looms, (loom) => loom.style)) {
    const { id: styleId } = await findOrAddStyle(context, style, picksPerMetre);
    const amount = ratesByStyle[style];
    if (amount) await setPieceRate(context, { styleId, from, per: 'metre', amount });
  }
};

const assignCrew = async (context: MemberContext) => {
  const date = dateAt(context.factory.timeZone, context.now);
  const stored = await listShifts(context);
  for (const { name, works } of crew) {
    if (!works) continue;
    const { userId } = orNotFound(await Member.findOne(within(context, { name })));
    const loomIds = idsOf(await listLooms(context, { code: works.codes }));
    for (const shift of stored.filter((one) => works.shiftNames.includes(one.name))) {
      const assignment = { shiftId: shift.id, date, loomIds, operatorId: userId, repeat: true };
      await assignLooms(context, assignment);
    }
  }
  await setRotation(context, { shiftIds: idsOf(stored), from: addToDate(date, 7), everyDays: 7 });
  if ((await listDevices(context)).length === 0)
    await shareDevice(context, 'Hall C tablet (simulated)');
};

const installGateways = async (context: MemberContext) => {
  // The credentials of a set-up that was cut off are lost.
  for (const { id } of await listGateways(context)) {
    await editGateway(context, id, { revoked: true });
  }

  const installed = [];
  for (const { name, codes } of gateways) {
    const { id, credential } = await addGateway(context, name);
    const loomIds = idsOf(await listLooms(context, { code: codes }));
    await editGateway(context, id, { loomIds });
    installed.push({ id, name, credential });
  }
  return installed;
};

/** Does what a manager does on the first day. It adds only what is missing, so it can be rerun. */
export const setUpMill = async (services: StandInServices) => {
  const manager = await foundFactory(services);
  const context = { ...(await catchUpFactory(services, manager)), member: manager };
  await inTransaction(context, addSettings);
  await inTransaction(context, addStylesAndRates);
  await hireCrew(services, context);
  await inTransaction(context, assignCrew);
  return {
    factoryId: manager.factoryId,
    gateways: await inTransaction(context, installGateways),
  };
};

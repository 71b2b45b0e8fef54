import type { Member } from '@weftwatch/domain/contracts/members';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import { differenceBy, omit } from 'es-toolkit';

import { assignLooms } from '../../server/src/assignments/assignLooms';
import { idsOf } from '../../server/src/db/byLoom';
import type { Scope } from '../../server/src/db/scope';
import { listDefectTypes } from '../../server/src/defectTypes/listDefectTypes';
import { addDefectType } from '../../server/src/defectTypes/saveDefectType';
import { listGateways } from '../../server/src/gateways/listGateways';
import { addGateway, editGateway } from '../../server/src/gateways/saveGateway';
import { addLooms } from '../../server/src/looms/addLooms';
import { listLooms } from '../../server/src/looms/listLooms';
import { readFactory } from '../../server/src/runs/inFactory';
import type { Services } from '../../server/src/services';
import { listShifts } from '../../server/src/shifts/listShifts';
import { addShift } from '../../server/src/shifts/saveShift';
import { listStopReasons } from '../../server/src/stopReasons/listStopReasons';
import { addStopReason } from '../../server/src/stopReasons/saveStopReason';
import type { StandInServices } from '../server/standIns';
import { crew } from './crew';
import { foundFactory, hireCrew } from './hireCrew';
import { defects, gateways, looms, shifts, stopReasons } from './layout';

const labelOf = ({ label }: { label: string }) => label;

const addSettings = async (services: Services, manager: Member, scope: Scope) => {
  for (const shift of differenceBy(shifts, await listShifts(scope), ({ name }) => name)) {
    await addShift(services, manager, shift);
  }
  for (const reason of differenceBy(stopReasons, await listStopReasons(scope), labelOf)) {
    await addStopReason(services, manager, reason);
  }
  for (const { label } of differenceBy(defects, await listDefectTypes(scope), labelOf)) {
    await addDefectType(services, manager, { label });
  }
  for (const loom of differenceBy(looms, await listLooms(scope), ({ code }) => code)) {
    await addLooms(services, manager, { ...omit(loom, ['code', 'style']), codes: [loom.code] });
  }
};

const assignCrew = async (services: Services, manager: Member, scope: Scope) => {
  const date = dateAt(scope.factory.timeZone, scope.now);
  const stored = await listShifts(scope);
  for (const { email, works } of crew) {
    if (!works) continue;
    const user = await scope.db.User.findOne({ where: { email }, rejectOnEmpty: true });
    const loomIds = idsOf(await listLooms(scope, { code: works.codes }));
    for (const shift of stored.filter(({ name }) => works.shiftNames.includes(name))) {
      const assignment = { shiftId: shift.id, date, loomIds, operatorId: user.id, repeat: true };
      await assignLooms(services, manager, assignment);
    }
  }
};

const installGateways = async (services: Services, manager: Member, scope: Scope) => {
  // The credentials of a set-up that was cut off are lost.
  for (const { id } of await listGateways(scope)) {
    await editGateway(services, manager, id, { revoked: true });
  }

  const installed = [];
  for (const { name, codes } of gateways) {
    const { id, credential } = await addGateway(services, manager, name);
    const loomIds = idsOf(await listLooms(scope, { code: codes }));
    await editGateway(services, manager, id, { loomIds });
    installed.push({ id, name, credential });
  }
  return installed;
};

/** Does what a manager does on the first day. It adds only what is missing, so it can be rerun. */
export const setUpMill = async (services: StandInServices) => {
  const manager = await foundFactory(services);
  const scope = await readFactory(services, manager);
  await addSettings(services, manager, scope);
  await hireCrew(services, manager);
  await assignCrew(services, manager, scope);
  return {
    factoryId: manager.factoryId,
    gateways: await installGateways(services, manager, scope),
  };
};

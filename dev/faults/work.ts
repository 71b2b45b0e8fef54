import { randomUUID } from 'node:crypto';

import type { DefectType } from '@weftwatch/domain/contracts/quality';
import { SECOND } from '@weftwatch/domain/time';

import { apiOf, bodyOf, type Api } from '../bench/http';
import { inTurn, keepDoing } from '../bench/measure';
import { enterMill, signIn } from '../bench/mill';
import type { Servers } from './servers';

/** A mill's gateways and people, and a ledger of everything that a server has acknowledged. */
export const prepareWork = async ({ insist }: Servers) => {
  const { gateways, manualLooms } = await insist(enterMill);
  const { accessToken } = await insist((port) => signIn(port, 'manager'));
  const asManager = <Result>(call: (api: Api) => Promise<Result>) =>
    insist((port) => call(apiOf(port, accessToken)));
  const post = (path: string, body: object) => asManager((api) => api.post(path, body));
  const defectTypes = await bodyOf(asManager((api) => api.get<DefectType[]>('/defect-types')));

  const ledger = { picksByLoom: new Map<string, number>(), issues: 0, invited: [] as string[] };

  const postReadings = gateways.map((gateway) => async () => {
    const readings = gateway.readingsAt(Date.now());
    await insist((port) => gateway.send(port, readings));
    for (const { loom, counter } of readings) ledger.picksByLoom.set(loom, counter);
  });
  const count = async (turn: number) => {
    const { id: loomId, code } = inTurn(manualLooms, turn);
    await post('/production', { id: randomUUID(), loomId, picks: 7 });
    ledger.picksByLoom.set(code, (ledger.picksByLoom.get(code) ?? 0) + 7);
  };
  const raiseIssue = async (turn: number) => {
    const issue = { loomId: inTurn(manualLooms, turn).id, defectTypeId: inTurn(defectTypes, 0).id };
    await post('/quality-issues', { id: randomUUID(), metres: 1, ...issue });
    ledger.issues += 1;
  };
  const invite = async () => {
    const email = `${randomUUID()}@bench.example`;
    await post('/invites', { email, role: 'operator' });
    ledger.invited.push(email);
  };

  return {
    ledger,
    asManager,
    /** Returns how to stop, which waits for what is still unacknowledged. */
    start: () => keepDoing(SECOND, [...postReadings, count, raiseIssue, invite]),
  };
};

export type Work = Awaited<ReturnType<typeof prepareWork>>;

import assert from 'node:assert/strict';

import type { Floor } from '@weftwatch/domain/contracts/floor';
import type { Ranking, Report } from '@weftwatch/domain/contracts/reports';
import { addToDate, toIso } from '@weftwatch/domain/time';
import { sumBy } from 'es-toolkit';

import { apiOf, bodyOf } from '../bench/http';
import { eventually } from '../bench/serverProcess';
import type { Stage } from './drills';
import type { Work } from './work';

// A killed server's mail is taken over after two minutes.
const SECONDS_TO_DELIVER = 180;

const checkRecords = async ({ ledger, asManager }: Work) => {
  const today = toIso(Date.now()).slice(0, 10);
  const range = `from=${addToDate(today, -1)}&to=${today}`;
  const { looms } = await bodyOf(asManager((api) => api.get<Ranking>(`/reports/looms?${range}`)));
  const { defects } = await bodyOf(asManager((api) => api.get<Report>(`/reports?${range}`)));
  const stored = new Map(looms.map(({ code, picks }) => [code, picks]));
  for (const [code, picks] of ledger.picksByLoom) assert.equal(stored.get(code), picks, code);
  assert.equal(
    sumBy(defects, (defect) => defect.count),
    ledger.issues,
  );
};

const checkDeliveries = async ({ carriers }: Stage, { ledger }: Work) => {
  const isMailed = (email: string) => carriers.mails.some((mail) => mail.includes(email));
  assert.ok(ledger.invited.every(isMailed), 'An invite was not mailed');
  const toManager = carriers.pushes.filter(({ tokens }) => tokens.includes('phone of manager 0'));
  // A push for several alerts starts with their number.
  const pushed = sumBy(toManager, ({ title }) => parseInt(title) || 1);
  assert.ok(pushed >= ledger.issues, 'An alert was not pushed');
};

/** Throws unless the mill is whole. Nobody helps it: it only waits. */
export const audit = async (stage: Stage, work: Work) => {
  const { servers, phones } = stage;
  await checkRecords(work);
  await eventually(async () => {
    const floor = await bodyOf(work.asManager((api) => api.get<Floor>('/floor')));
    assert.equal(phones.filter((phone) => !phone.shows(floor)).length, 0, 'Phones are behind');
  });
  await eventually(() => checkDeliveries(stage, work), SECONDS_TO_DELIVER);
  await Promise.all(servers.ports.map((port) => apiOf(port).get('/health')));
  assert.deepEqual(servers.surprises, []);
};

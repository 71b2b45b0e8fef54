import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { databaseNameOf, siblingUrl } from '../../dev/server/databases';
import { anEmail, call, ok, refused } from '../test/backend';
import { backendForFile } from '../test/backendForFile';
import { queueMail } from './commands/notices/mailQueue';
import { sql } from './db/sql/query';
import { releaseAbandonedJobs } from './jobs/deliveries';
import { rulesJob } from './jobs/timedJobs';

const backend = backendForFile();

const expectErrorsInTheLog = () => {
  backend.services.log.level = 'silent';
};

/** To the server this is a restart of PostgreSQL with a fault, but it touches only this file's database. */
const whileDatabaseHas = (fault, mend) => async (during) => {
  expectErrorsInTheLog();
  const { url } = backend.services.db;
  const name = databaseNameOf(url);
  const admin = new pg.Client(siblingUrl(url, 'postgres'));
  await admin.connect();
  const restartWith = async (setting) => {
    await admin.query(`ALTER DATABASE ${name} ${setting}`);
    await admin.query(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [name],
    );
  };
  try {
    await restartWith(fault);
    return await during();
  } finally {
    await restartWith(mend);
    await admin.end();
  }
};

const whileDatabaseIsAway = whileDatabaseHas('ALLOW_CONNECTIONS false', 'ALLOW_CONNECTIONS true');
const whileDatabaseIsReadOnly = whileDatabaseHas(
  'SET default_transaction_read_only = on',
  'RESET ALL',
);

const aReportingLoom = async () => {
  const { manager, loom, addGateway } = await backend.aMill();
  const gateway = await addGateway([loom]);
  const report = (counter) => gateway.send([{ loom: loom.code, status: 'running', counter }]);
  await ok(report(0));
  backend.passMinutes(1);
  return { manager, loom, report };
};

const aQueuedMail = async () => {
  const mail = { to: anEmail(), subject: 'Join the mill', text: 'Welcome' };
  await queueMail(backend.services, undefined, mail);
  return mail;
};

describe.each([
  ['away', whileDatabaseIsAway],
  ['read-only', whileDatabaseIsReadOnly],
])('when the database is %s', (_state, meanwhile) => {
  it('/health says so, until it is back', async () => {
    const health = () => call(backend, 'GET', '/health');

    expect(await meanwhile(health)).toMatchObject(refused(503, 'unavailable'));
    expect((await health()).status).toBe(200);
  });

  it('a phone is told to try again, and is not signed out', async () => {
    const { manager, loom } = await backend.aMill();

    const answer = await meanwhile(() => manager.count(loom, 500));

    expect(answer).toMatchObject(refused(503, 'unavailable'));
  });

  it('the silence of the looms is not held against them', async () => {
    const { manager, loom } = await aReportingLoom();
    const applyRules = rulesJob();
    backend.passMinutes(30);
    await meanwhile(() => expect(applyRules(backend.services)).rejects.toThrow());

    await applyRules(backend.services);

    expect((await manager.detail(loom)).status).toBe('running');
  });
});

describe('when a server dies', () => {
  it('in the middle of a batch, the batch sent again counts once', async () => {
    expectErrorsInTheLog();
    // Sequelize warns that it cannot roll back on the dead connection.
    const warn = vi.spyOn(console, 'warn').mockReturnValue();
    onTestFinished(() => warn.mockRestore());
    const { manager, loom, report } = await aReportingLoom();
    const { db } = backend.services;

    // The lock halts the batch after it has saved the counter, and before it saves the picks.
    const answer = await db.sequelize.transaction(async (transaction) => {
      await sql({ db, transaction }, 'LOCK gateway_buckets');
      const pending = report(600);
      const cutOff = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
      await expect.poll(() => sql({ db }, cutOff), { timeout: 30_000 }).toHaveLength(1);
      return pending;
    });
    await ok(report(600));

    expect(answer).toMatchObject(refused(503, 'unavailable'));
    expect((await manager.detail(loom)).picks).toBe(600);
  });

  it('with a mail in hand, another sends it', async () => {
    const mail = await aQueuedMail();
    await sql(
      backend.services,
      `UPDATE graphile_worker._private_jobs SET locked_by = 'a dead server', locked_at = $now`,
      { now: backend.now() },
    );

    backend.passMinutes(3);
    await releaseAbandonedJobs(backend.services);

    expect(await backend.mailTo(mail.to)).toEqual([mail]);
  });
});

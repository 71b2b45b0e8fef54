import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { backendForFile } from '../../../test/backendForFile';
import { aCertificate } from '../../../test/certificate';
import { sql } from '../../db/sql/query';
import { smtpMailer } from '../../senders/smtpMailer';
import { queueMail } from './mailQueue';

const backend = backendForFile();

const certificate = aCertificate();
const MAIL = { to: 'asha@example.com', subject: 'Join the mill', text: 'Welcome' };

const aMailServer = async (options?) => {
  const received = [];
  const smtp = new SMTPServer({
    ...certificate,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) => done(null, { user: [username, password] }),
    onData: async (stream, { secure, user, envelope }, done) => {
      const to = envelope.rcptTo.map(({ address }) => address);
      received.push({ secure, user, to, source: await text(stream) });
      done();
    },
    ...options,
  });
  // A client that distrusts the certificate hangs up, which the server reports as an error.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());

  const scheme = options?.secure ? 'smtps' : 'smtp';
  const url = `${scheme}://mill%40example.com:p%40ss@127.0.0.1:${listener.address().port}`;
  const send = (mail, trust = { ca: certificate.cert }) =>
    smtpMailer({ url, from: 'mill@example.com', ...trust }).send(mail);
  return { received, send };
};

describe('the SMTP sender', () => {
  it.each([
    ['STARTTLS', false],
    ['TLS from the first byte', true],
  ])('signs in and sends over %s', async (_name, secure) => {
    const { send, received } = await aMailServer({ secure });

    await send(MAIL);

    expect(received).toMatchObject([
      { secure: true, user: ['mill@example.com', 'p@ss'], to: [MAIL.to] },
    ]);
  });

  it('sends nothing to a server without TLS', async () => {
    const { send, received } = await aMailServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
    });

    await expect(send(MAIL)).rejects.toThrow('STARTTLS');
    expect(received).toEqual([]);
  });

  it('refuses a certificate that it does not trust', async () => {
    const { send } = await aMailServer();

    await expect(send(MAIL, { ca: undefined })).rejects.toThrow('self-signed');
  });

  it('keeps what a user typed as the text of the subject', async () => {
    const { send, received } = await aMailServer();

    await send({ ...MAIL, subject: 'Join Mill\r\nBcc: other@example.com\r\n\r\nPay here' });

    expect(received[0].to).toEqual([MAIL.to]);
    expect(received[0].source).not.toMatch(/^(Bcc|Pay here)/m);
  });
});

describe('queued mail', () => {
  it('is tried again after the server turns it away', async () => {
    const onMailFrom = vi
      .fn((_address, _session, done) => done())
      .mockImplementationOnce((_address, _session, done) => done(new Error('Try later')));
    const { send, received } = await aMailServer({ onMailFrom });
    const realSender = vi.spyOn(backend.services.mailer, 'send').mockImplementation(send);
    onTestFinished(() => realSender.mockRestore());
    await queueMail(backend.services, undefined, MAIL);
    await backend.deliver();
    // The queue follows the database's clock, so the retry is brought forward there.
    await sql(
      backend.services,
      `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
       FROM graphile_worker.jobs`,
    );
    await backend.deliver();

    expect(onMailFrom).toHaveBeenCalledTimes(2);
    expect(received).toMatchObject([{ to: [MAIL.to] }]);
  });

  it('is not sent when its transaction rolls back', async () => {
    const transaction = await backend.services.db.sequelize.transaction();
    await queueMail(backend.services, transaction, MAIL);

    await transaction.rollback();

    expect(await backend.mailTo(MAIL.to)).toEqual([]);
  });
});

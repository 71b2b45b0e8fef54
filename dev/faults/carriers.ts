import { text } from 'node:stream/consumers';

import express from 'express';
import { SMTPServer } from 'smtp-server';

import type { Certificate } from './cluster';

type State = 'working' | 'away' | 'hanging';

/** A mail server and a push relay that can be taken away, or left hanging with a delivery. */
export const startCarriers = (smtpPort: number, relayPort: number, certificate: Certificate) => {
  const carriers = {
    smtp: 'working' as State,
    relay: 'working' as State,
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    relayUrl: `http://127.0.0.1:${relayPort}`,
    mails: [] as string[],
    pushes: [] as { tokens: string[]; title: string }[],
  };

  new SMTPServer({
    ...certificate,
    authOptional: true,
    disableReverseLookup: true,
    onConnect: (_session, done) => done(carriers.smtp === 'away' ? new Error('Away') : undefined),
    onData: (stream, _session, done) => {
      void text(stream).then((mail) => {
        if (carriers.smtp === 'hanging') return;
        carriers.mails.push(mail);
        // Slow enough that a fault always finds a mail on its way.
        setTimeout(done, 1500);
      });
    },
  })
    // Servers are killed in the middle of a mail.
    .on('error', () => undefined)
    .listen(smtpPort, '127.0.0.1');

  express()
    .post('/api/push', express.json(), ({ body, socket }, response) => {
      if (carriers.relay === 'away') socket.destroy();
      if (carriers.relay !== 'working') return;
      carriers.pushes.push(...body.notifications);
      response.json({ counts: 1, logs: [] });
    })
    .listen(relayPort, '127.0.0.1');

  return carriers;
};

export type Carriers = ReturnType<typeof startCarriers>;

import { expect, it } from 'vitest';

import { call, ok } from '../../test/backend';
import { backendForFile } from '../../test/backendForFile';
import { anEmail } from '../../test/mill';

const backend = backendForFile();

const pageFor = (token) => ok(call(backend, 'GET', `/invite?${new URLSearchParams({ token })}`));

it('is what the invite mail links to', async () => {
  const email = anEmail();
  backend.services.publicUrl = 'https://mill.example';

  const token = await (await backend.aMill()).invite('operator', email);

  expect((await backend.mailTo(email))[0].text).toContain(
    `https://mill.example/invite?token=${token}`,
  );
});

it('links to the app', async () => {
  expect(await pageFor('abc')).toContain('href="weftwatch://invite?token=abc"');
});

it('uses nothing up', async () => {
  const token = await (await backend.aMill()).invite('operator');

  await pageFor(token);

  expect(await ok(call(backend, 'POST', '/auth/read-invite', { token }))).toMatchObject({
    used: false,
  });
});

it('keeps a token that holds markup as text', async () => {
  expect(await pageFor('"><script>')).not.toContain('<script>');
});

import { randomUUID } from 'node:crypto';

import type { Tokens } from '@weftwatch/domain/contracts/accounts';
import axios from 'axios';
import type { Page } from 'playwright-core';

import type { Translation } from '../../locales/en';

import { DEMO_PASSWORD, demoLogins } from '../demo/logins';
import { handOn } from './hand';
import type { Visitor } from './tour';

/** The details with which a visitor signs in. Newcomers and founders are made on the spot. */
export const loginOf = async (serverUrl: string, visitor: Visitor) => {
  if (visitor === 'nobody') return null;
  if (visitor !== 'newcomer' && visitor !== 'founder') return demoLogins[visitor];

  const login = {
    name: 'Demo Founder',
    email: `${randomUUID()}@demo.test`,
    password: DEMO_PASSWORD,
  };
  const { data } = await axios.post<Tokens>(`${serverUrl}/auth/register`, login);
  if (visitor === 'founder') {
    const factory = { name: 'Empty Demo Mill', timeZone: 'Asia/Kolkata', targetEfficiencyPct: 85 };
    await axios.post(`${serverUrl}/factory`, factory, {
      headers: { Authorization: `Bearer ${data.accessToken}` },
    });
  }
  return login;
};

export const signInAs = async (
  page: Page,
  t: Translation,
  login: { email: string; password: string },
) => {
  const hand = handOn(page);
  await hand.type(t.signIn.email, login.email);
  await hand.type(t.signIn.password, login.password);
  await hand.tap(t.signIn.title);
  await page.getByLabel(t.signIn.forgot).waitFor({ state: 'detached' });
  await hand.settle();
};

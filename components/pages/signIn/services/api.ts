import type { Tokens } from '@weftwatch/domain/contracts/accounts';
import type { NewFactory, TimeZone } from '@weftwatch/domain/contracts/factory';

import type { Account } from '@/services/api/Account';
import { api } from '@/services/api/api';

// These go round the store, so that no password or token is ever held in it.

type Entrance = 'login' | 'register' | 'reset' | 'accept-invite';

export const enterBy = (account: Account, entrance: Entrance) => async (data: object) =>
  account.signIn(await account.http<Tokens>({ method: 'POST', url: `/auth/${entrance}`, data }));

export const askForResetCode = (account: Account, email: string) =>
  account.http({ method: 'POST', url: '/auth/forgot', data: { email } });

export const createFactory = async (account: Account, data: NewFactory) =>
  account.signIn(await account.send<Tokens>({ method: 'POST', url: '/factory', data }));

export const { useTimeZonesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    timeZones: build.query<TimeZone[], void>({ query: () => ({ url: '/time-zones' }) }),
  }),
});

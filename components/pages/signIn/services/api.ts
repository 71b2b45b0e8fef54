import type { NewFactory } from '@weftwatch/domain/contracts/factory';
import type { InputOf, OutputOf } from '@weftwatch/domain/endpoints/all';

import type { Account } from '@/services/api/Account';
import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';
import { requestTo, type ApiRequest } from '@/services/api/requestTo';

// These go round the store, so that no password or token is ever held in it.

type SignInRoute = `POST /auth/${'login' | 'join' | 'register' | 'reset' | 'accept-invite'}`;

export const signInBy =
  <R extends SignInRoute>(account: Account, route: R) =>
  async (input: InputOf<R>) =>
    account.signIn(
      await account.http(requestTo(route, input) as ApiRequest<OutputOf<SignInRoute>>),
    );

export const askForResetCode = (account: Account, email: string) =>
  account.http(requestTo('POST /auth/forgot', { email }));

export const createFactory = async (account: Account, factory: NewFactory) =>
  account.signIn(await account.send(requestTo('POST /factory', factory)));

export const readInvite = (account: Account, token: string) =>
  account.http(requestTo('POST /auth/read-invite', { token }));

export const { useTimeZonesQuery, useMembershipQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    timeZones: build.query(call('GET /time-zones')),
    membership: build.query(call('GET /membership')),
  }),
});

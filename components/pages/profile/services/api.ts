import type { PasswordChange } from '@weftwatch/domain/contracts/accounts';
import type { Profile, ProfileChange } from '@weftwatch/domain/contracts/members';

import type { Account } from '@/services/api/Account';
import { api } from '@/services/api/api';

export const changeProfile = (account: Account, data: ProfileChange) =>
  account.changeMember({ method: 'PATCH', url: '/me', data });

export const changePassword = (account: Account, data: PasswordChange) =>
  account.send({ method: 'POST', url: '/me/password', data });

export const { useProfileQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query<Profile, void>({ query: () => ({ url: '/me' }) }),
  }),
});

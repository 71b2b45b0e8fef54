import type { PasswordChange } from '@weftwatch/domain/contracts/accounts';
import type { ProfileChange } from '@weftwatch/domain/contracts/members';

import type { Account } from '@/services/api/Account';
import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';
import { requestTo } from '@/services/api/requestTo';

export const changeProfile = (account: Account, change: ProfileChange) =>
  account.changeMember(requestTo('PATCH /me', change));

export const changePassword = (account: Account, change: PasswordChange) =>
  account.send(requestTo('POST /me/password', change));

export const { useProfileQuery } = api.injectEndpoints({
  endpoints: (build) => ({ profile: build.query(call('GET /me')) }),
});

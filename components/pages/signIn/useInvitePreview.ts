import type { InvitePreview } from '@weftwatch/domain/contracts/accounts';
import { useEffect, useState } from 'react';

import { useRuntime } from '@/services/useRuntime';

import { readInvite } from './services/api';

/** What a pasted or opened invite is for, once the server has said. */
export const useInvitePreview = (token: string, attempts: number) => {
  const { account } = useRuntime();
  const [found, setFound] = useState<{ token: string; invite: InvitePreview }>();

  useEffect(() => {
    // Whatever is wrong with the invite is said when it is used.
    if (token.trim())
      void Promise.allSettled([
        readInvite(account, token).then((invite) => setFound({ token, invite })),
      ]);
  }, [account, token, attempts]);

  return found?.token === token ? found.invite : undefined;
};

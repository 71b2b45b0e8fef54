import { useEffect } from 'react';

import { toast } from '@/components/common/toast';
import { i18n } from '@/locales';
import { describeError } from '@/services/api/describeError';
import { useRuntime } from '@/services/useRuntime';

import { describeWrite } from './describeWrite';

export const useRefusalToasts = () => {
  const { outcomes, store } = useRuntime();
  useEffect(
    () =>
      outcomes.onUnawaitedRefusal((write, failure) => {
        const entry = describeWrite(store.getState(), write);
        toast.error(describeError(failure), i18n.t('outbox.notSentEntry', { entry }));
      }),
    [outcomes, store],
  );
};

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueuedSheet } from '@/components/pages/outbox/QueuedSheet';
import { QueueList } from '@/components/pages/outbox/QueueList';
import type { QueuedWrite } from '@/services/outbox/writes';

export const NotSentScreen = () => {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<QueuedWrite | null>(null);

  return (
    <Screen title={t('outbox.title')} subtitle={t('outbox.safeHere')} scroll={false}>
      <QueueList onOpen={setOpened} />
      {opened && <QueuedSheet opened={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
};

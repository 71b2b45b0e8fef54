import type { IdlePeriod } from '@weftwatch/domain/contracts/looms';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/layout/FormSheet';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { toastSaved } from '@/components/pages/outbox/toastSaved';

import type { LoomSheetProps } from '../outbox/loomSheetProps';
import { useFloorWrite } from '../outbox/useFloorWrite';
import { PeriodFields } from '../periods/PeriodFields';
import { usePeriod } from '../periods/usePeriod';

const noFields = z.object({});

export const IdleSheet = ({
  loom,
  glove,
  queued,
  original,
  onClose,
}: LoomSheetProps<'status', IdlePeriod>) => {
  const { t } = useTranslation();
  const write = useFloorWrite(queued);
  const period = usePeriod({
    at: original?.startAt ?? queued?.at,
    endAt: original?.endAt ?? queued?.body.endAt,
  });
  const replaces = original?.id ?? queued?.body.replaces;
  const form = useSaveForm(noFields, {}, async () => {
    const times = period.check();
    if (!times) return;
    const body = { status: 'idle', endAt: times.endAt, replaces } as const;
    toastSaved(await write({ kind: 'status', loomId: loom.id, body }, times.at));
    onClose();
  });

  return (
    <FormSheet
      title={original ? t('entries.correctIdle') : t('loom.idleTitle', { code: loom.code })}
      form={form}
      alsoDirty={period.isDirty}
      saveLabel={t(original ? 'common.save' : 'loom.idleConfirm')}
      glove={glove}
      onClose={onClose}
    >
      <Text tone="muted">{t('loom.idleMessage')}</Text>
      <PeriodFields hasEnd period={period} />
    </FormSheet>
  );
};

import { newStyleChangeSchema } from '@weftwatch/domain/contracts/styles';
import { compact } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormPicker } from '@/components/common/FormPicker';
import { toast } from '@/components/common/toast';
import { Columns } from '@/components/layout/Columns';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { useSaveForm } from '@/components/layout/useSaveForm';
import { LoomPicker } from '@/components/pages/looms/LoomPicker';
import { toastSaved } from '@/components/pages/outbox/toastSaved';
import { useFloorWrite } from '@/components/pages/outbox/useFloorWrite';
import { PeriodFields } from '@/components/pages/periods/PeriodFields';
import { usePeriod } from '@/components/pages/periods/usePeriod';
import { useStyleOptions } from '@/components/pages/styles/useStyleOptions';
import type { ScreenProps } from '@/constants/routes';
import { tones } from '@/constants/theme';
import { useStyleName } from '@/services/floor/hooks';
import { selectLooms } from '@/services/floor/selectors';
import { useRuntime } from '@/services/useRuntime';

const schema = newStyleChangeSchema.pick({ styleId: true });

export const ChangeStyleScreen = ({ navigation, route }: ScreenProps<'ChangeStyle'>) => {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const write = useFloorWrite();
  const period = usePeriod();
  const styleNameOf = useStyleName();
  const [chosenIds, setChosenIds] = useState<string[]>();
  const [isSaved, setIsSaved] = useState(false);
  const loomIds = chosenIds ?? compact([route.params.loomId]);

  const tellOfLaterChanges = (styleId: string) => {
    const codes = selectLooms(store.getState())
      .filter((loom) => loomIds.includes(loom.id) && loom.styleId !== styleId)
      .map(({ code }) => code);
    if (codes.length > 0)
      toast.info(t('styles.laterChange', { codes: codes.join(', ') }), t('styles.laterChangeHint'));
  };

  const form = useSaveForm(schema, { styleId: '' }, async (body) => {
    const times = period.check();
    if (!times) return;
    toastSaved(
      await write({ kind: 'changeStyle', loomId: null, body: { ...body, loomIds } }, times.at),
    );
    tellOfLaterChanges(body.styleId);
    setIsSaved(true);
  });
  const styleId = useWatch({ control: form.control, name: 'styleId' });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <LiveScreen
      title={t('styles.change')}
      subtitle={styleNameOf(styleId)}
      width="full"
      scroll={false}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button
            label={
              styleId ? t('styles.changeCount', { count: loomIds.length }) : t('styles.choose')
            }
            disabled={!styleId || loomIds.length === 0}
            onPress={form.submit}
          />
        </>
      }
    >
      <LoomPicker
        header={
          <Columns
            left={
              <FormPicker
                control={form.control}
                name="styleId"
                label={t('beams.style')}
                options={useStyleOptions()}
              />
            }
            right={<PeriodFields period={period} />}
          />
        }
        selectedIds={loomIds}
        onChange={setChosenIds}
        captionOf={(loom) => ({
          text: styleNameOf(loom.styleId) ?? t('styles.none'),
          tone: loom.styleId === styleId ? tones.info : undefined,
        })}
      />
      <LeaveGuard isDirty={(!!chosenIds?.length || form.isDirty || period.isDirty) && !isSaved} />
    </LiveScreen>
  );
};

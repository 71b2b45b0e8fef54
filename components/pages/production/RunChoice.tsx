import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { orNotFound } from '@weftwatch/domain/refusal';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/common/Segments';
import { runKey, type FloorRun } from '@/services/floor/runs';
import { useNow } from '@/services/redux/hooks';

interface RunChoiceProps {
  runs: FloorRun[];
  value: RunName;
  onChange: (run: FloorRun) => void;
  glove?: boolean;
}

/** In the hour after the bell, asks whether the run that ended or the new one is meant. */
export const RunChoice = ({ runs, value, onChange, glove }: RunChoiceProps) => {
  const { t } = useTranslation();
  const now = useNow();
  if (runs.length < 2) return null;

  return (
    <Segments
      glove={glove}
      label={t('production.whichShift')}
      options={runs.map((run) => ({
        value: runKey(run),
        label: t(run.endAt <= now ? 'production.endedRun' : 'production.currentRun', {
          name: run.name,
        }),
      }))}
      value={runKey(value)}
      onChange={(key) => onChange(orNotFound(runs.find((run) => runKey(run) === key)))}
    />
  );
};

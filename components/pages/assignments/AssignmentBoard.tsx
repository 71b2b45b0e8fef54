import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { keyBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { PickerField } from '@/components/common/PickerField';
import { PickerSheet } from '@/components/common/PickerSheet';
import { Columns } from '@/components/layout/Columns';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { LoomPicker } from '@/components/pages/looms/LoomPicker';
import { RunPicker } from '@/components/pages/shifts/RunPicker';
import { tones } from '@/constants/theme';
import { selectLooms } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

import { AssignSheet } from './AssignSheet';
import { RotationRow } from './RotationRow';
import { useAssignmentsQuery } from './services/api';
import { useOperatorOptions } from './useOperatorOptions';

interface AssignmentBoardProps {
  firstRun: RunName;
}

export const AssignmentBoard = ({ firstRun }: AssignmentBoardProps) => {
  const { t } = useTranslation();
  const [run, setRun] = useState(firstRun);
  const [operatorId, setOperatorId] = useState<string | null>();
  const [loomIds, setLoomIds] = useState<string[]>([]);
  const [sheet, setSheet] = useState<'operator' | 'assign' | null>(null);

  const { currentData: assignments, error, refetch } = useAssignmentsQuery(run);
  const byLoom = keyBy(assignments ?? [], ({ loomId }) => loomId);
  const options = useOperatorOptions(assignments ?? []);
  const operator = options.find(({ value }) => value === operatorId);
  const ownIds = (assignments ?? []).flatMap((held) =>
    held.operatorId === operatorId ? held.loomId : [],
  );
  const freeIds = useAppSelector(selectLooms).flatMap(({ id }) =>
    assignments && !byLoom[id] ? id : [],
  );

  const captionOf = ({ id }: { id: string }) => {
    const held = byLoom[id];
    if (!held)
      return assignments
        ? { text: t('assignments.noOperator'), tone: tones.warning }
        : { text: '…' };
    return {
      text: joinFacts(held.operatorName, !held.repeat && t('assignments.oneDay')),
      tone: held.operatorId === operatorId ? tones.info : undefined,
    };
  };

  const header = (
    <>
      <Columns
        left={<RunPicker value={run} onChange={setRun} />}
        right={
          <PickerField
            label={t('users.role.operator')}
            hint={options.length > 1 ? undefined : t('assignments.noOperators')}
            options={options}
            value={operatorId}
            onChange={setOperatorId}
          />
        }
      />
      <RotationRow />
      {operator && ownIds.length > 0 && (
        <Button
          label={t('assignments.moveAll', { name: operator.label })}
          icon="account-arrow-right-outline"
          variant="secondary"
          size="small"
          onPress={() => {
            setLoomIds(ownIds);
            setSheet('operator');
          }}
        />
      )}
      <ErrorNotice error={error} onRetry={refetch} />
      {freeIds.length > 0 && (
        <Notice
          tone="warning"
          message={t('assignments.unassigned', { count: freeIds.length })}
          action={{ label: t('assignments.selectThem'), onPress: () => setLoomIds(freeIds) }}
        />
      )}
    </>
  );

  return (
    <LiveScreen
      title={t('assignments.title')}
      width="full"
      scroll={false}
      footer={
        <Button
          label={
            loomIds.length > 0
              ? t('assignments.assign', { count: loomIds.length })
              : t('assignments.chooseLooms')
          }
          disabled={loomIds.length === 0}
          onPress={() => setSheet(operator ? 'assign' : 'operator')}
        />
      }
    >
      <LoomPicker
        header={header}
        selectedIds={loomIds}
        onChange={setLoomIds}
        captionOf={captionOf}
      />
      <LeaveGuard isDirty={loomIds.length > 0} />
      {sheet === 'operator' && (
        <PickerSheet
          title={t('assignments.giveTo')}
          options={options}
          onChange={(id) => {
            setOperatorId(id);
            setSheet('assign');
          }}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'assign' && operator && (
        <AssignSheet
          run={run}
          operator={operator}
          loomIds={loomIds}
          takenIds={loomIds.filter((id) => byLoom[id] && byLoom[id].operatorId !== operatorId)}
          onSaved={() => setLoomIds([])}
          onClose={() => setSheet(null)}
        />
      )}
    </LiveScreen>
  );
};

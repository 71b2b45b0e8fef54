import type { Assignment } from '@weftwatch/domain/contracts/assignments';
import { worksLooms } from '@weftwatch/domain/permissions';
import { countBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { PickerOption } from '@/components/common/PickerList';
import { useMembersQuery } from '@/components/pages/users/services/api';

export type OperatorOption = PickerOption<string | null>;

/** Each operator with the number of looms that they have, and last "No operator". */
export const useOperatorOptions = (assignments: Assignment[]): OperatorOption[] => {
  const { t } = useTranslation();
  const operators = (useMembersQuery().data ?? []).filter(worksLooms);
  const loomCounts = countBy(assignments, ({ operatorId }) => operatorId);
  return [
    ...operators.map(({ userId, shownName }) => ({
      value: userId,
      label: shownName,
      subtitle: t('units.looms', { count: loomCounts[userId] ?? 0 }),
    })),
    { value: null, label: t('assignments.noOperator') },
  ];
};

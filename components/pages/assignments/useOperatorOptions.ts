import type { Assignment } from '@weftwatch/domain/contracts/assignments';
import { useTranslation } from 'react-i18next';

import type { PickerOption } from '@/components/common/PickerList';
import { useMembersQuery } from '@/components/pages/users/services/api';

export const loomIdsOf = (assignments: Assignment[], userId: string | null | undefined) =>
  assignments.filter(({ operatorId }) => operatorId === userId).map(({ loomId }) => loomId);

export type OperatorOption = PickerOption<string | null>;

/** Each operator with the number of looms that they have, and last "No operator". */
export const useOperatorOptions = (assignments: Assignment[]): OperatorOption[] => {
  const { t } = useTranslation();
  const operators = (useMembersQuery().data ?? []).filter(
    ({ role, active }) => role === 'operator' && active,
  );
  return [
    ...operators.map(({ userId, name }) => ({
      value: userId,
      label: name,
      subtitle: t('units.looms', { count: loomIdsOf(assignments, userId).length }),
    })),
    { value: null, label: t('assignments.noOperator') },
  ];
};

import type { PickerOption } from '@/components/common/PickerList';
import { usePlan } from '@/services/redux/hooks';

import { describeSetup } from '../looms/density';

/** The styles in use, and the one that a record already has, even if it is retired. */
export const useStyleOptions = (chosenId?: string | null) =>
  (usePlan()?.styles ?? [])
    .filter(({ id, active }) => active || id === chosenId)
    .map((style): PickerOption<string | null> => ({
      value: style.id,
      label: style.name,
      subtitle: describeSetup(style),
    }));

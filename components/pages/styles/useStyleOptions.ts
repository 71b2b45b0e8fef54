import type { PickerOption } from '@/components/common/PickerList';
import { useStyles } from '@/services/floor/hooks';

import { describeSetup } from '../looms/density';

export const useStyleOptions = () =>
  useStyles().map((style): PickerOption<string | null> => ({
    value: style.id,
    label: style.name,
    subtitle: describeSetup(style),
  }));

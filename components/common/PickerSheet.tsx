import type { OptionValue } from './option';
import { PickerList, type PickerOption } from './PickerList';
import { Sheet } from './Sheet';

const MOST_WITHOUT_SEARCH = 8;

interface PickerSheetProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** One tap chooses and closes. A long list fills the screen and can be searched. */
export const PickerSheet = <Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: PickerSheetProps<Value>) => {
  const searchable = options.length > MOST_WITHOUT_SEARCH;

  // Closed first, so that `onChange` is free to open another sheet.
  const choose = (chosen: Value) => {
    onClose();
    onChange(chosen);
  };

  return (
    <Sheet title={title} contentHeight={searchable ? Infinity : undefined} onClose={onClose}>
      <PickerList options={options} value={value} searchable={searchable} onChange={choose} />
    </Sheet>
  );
};

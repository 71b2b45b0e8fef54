import type { LoomView } from '@/services/floor/selectors';
import type { Draft, WriteOf } from '@/services/outbox/writes';

/** The props of each sheet that makes a write on one loom. */
export interface LoomSheetProps<Kind extends Draft['kind']> {
  loom: LoomView;
  /** Large targets and our own keypad. */
  glove?: boolean;
  /** Opens on a refused write, to edit it. */
  refused?: WriteOf<Kind>;
  onClose: () => void;
}

import type { LoomView } from '@/services/floor/selectors';
import type { Draft, WriteOf } from '@/services/outbox/writes';

/** The props of each sheet that makes a write on one loom. */
export interface LoomSheetProps<Kind extends Draft['kind'], Original = never> {
  loom: LoomView;
  /** Large targets and our own keypad. */
  glove?: boolean;
  /** Opens on a write that is still in the outbox, to edit it. */
  queued?: WriteOf<Kind>;
  /** Opens on a stored record, to correct it. */
  original?: Original;
  onClose: () => void;
}

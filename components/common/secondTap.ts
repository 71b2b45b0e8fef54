import type { GestureResponderEvent } from 'react-native';

// A tap often puts another control under the finger: Stop after End stop, or the next hall's Resume.
// The second half of a double tap must not reach that one.

const DOUBLE_TAP_MS = 400;
const FINGER_WIDTH = 32;

let last = { at: 0, pageX: 0, pageY: 0, repeats: false };

export const wasJustTapped = () => Math.abs(Date.now() - last.at) < DOUBLE_TAP_MS;

/** Notes a press, and says whether to ignore it. Only controls that `repeat`, such as keys, take two. */
export const isSecondTap = (event: GestureResponderEvent | undefined, repeats = false) => {
  // A screen reader's press has no place on the screen.
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (!pageX || !pageY) return false;

  const isSamePlace = Math.hypot(pageX - last.pageX, pageY - last.pageY) < FINGER_WIDTH;
  if (wasJustTapped() && isSamePlace && !(repeats && last.repeats)) return true;
  last = { at: Date.now(), pageX, pageY, repeats };
  return false;
};

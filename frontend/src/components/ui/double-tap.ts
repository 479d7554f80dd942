import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const FINGER_WIDTH = 32;

interface Touch {
  time: number;
  x: number;
  y: number;
}

/** A press by keyboard, mouse or screen reader has no touch. */
let touchInHand: Touch | undefined;
let lastPress: { touch?: Touch; control?: string } = {};

export function noteTouch({ nativeEvent, timeStamp }: GestureResponderEvent): void {
  const finger = nativeEvent.changedTouches[0];
  // The event's own time, because a busy phone handles the second touch late.
  const time = nativeEvent.timestamp ?? timeStamp;
  touchInHand = finger && { time, x: finger.pageX, y: finger.pageY };
}

function follows(touch: Touch, first: Touch | undefined): boolean {
  if (!first || touch.time - first.time >= DOUBLE_TAP_MS) return false;
  return Math.hypot(touch.x - first.x, touch.y - first.y) < FINGER_WIDTH;
}

/**
 * Tells whether a press counts. The second half of a double tap does not, since it lands on whatever
 * has taken the first control's place. A control that wants quick repeats passes an id of its own.
 */
export function countPress(event: GestureResponderEvent | undefined, control?: string): boolean {
  const touch = touchInHand;
  touchInHand = undefined;
  const { detail: clicks = 0 } = (event?.nativeEvent ?? {}) as { detail?: number };
  const isSecond = touch ? follows(touch, lastPress.touch) : clicks > 1;
  if (isSecond && (!control || control !== lastPress.control)) return false;
  lastPress = { touch, control };
  return true;
}

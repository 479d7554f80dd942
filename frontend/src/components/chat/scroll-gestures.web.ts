/** The props that tell when the reader, rather than the app, is moving a list. */
export function scrollGestureProps(onGesture: () => void): object {
  return {
    onTouchMove: onGesture,
    onPointerDown: onGesture,
    onKeyDown: onGesture,
    onWheel: ({ deltaY }: WheelEvent) => deltaY < 0 && onGesture(),
  };
}

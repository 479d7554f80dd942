/** The props that tell when the reader, rather than the app, is moving a list. */
export function scrollGestureProps(onGesture: () => void): object {
  return { onTouchMove: onGesture, onScrollBeginDrag: onGesture, onScrollEndDrag: onGesture };
}

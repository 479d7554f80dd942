import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';
import { space } from '../../theme/layout';
import { FieldsInError, refusedSubmits } from './FieldFrame';

/** Room for the hint or error beneath a field. */
const MARGIN = space.xxl;

interface FormScrollProps extends Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> {
  ref?: Ref<ScrollView>;
  onScrolled?: (top: number) => void;
}

/** The web ignores `innerViewRef`. This method is on every platform, though not in the types. */
type WithInnerView = ScrollView & { getInnerViewRef(): HostInstance | null };

function topWithin(content: HostInstance, field: HostInstance): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_x, y) => resolve(y)));
}

/**
 * Keeps the focused field above the keyboard, which iOS does not do for a field of many lines, and
 * scrolls to the first error when a submit is refused.
 */
export function FormScroll({ ref, onScrolled, ...props }: FormScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const viewport = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scroll.current as ScrollView);

  const content = useRef<HostInstance>(null);
  const revealField = (): void => {
    if (!content.current || !Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) => {
      const top = Math.min(y, y + height + MARGIN - viewport.current.height);
      if (top > viewport.current.top) scroll.current?.scrollTo({ y: top });
    });
  };
  // The view shrinks before the keyboard is reported on iOS, and after it on Android.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', revealField);
    return () => shown.remove();
  }, []);

  const [fieldsInError] = useState(() => new Set<HostInstance>());
  useEffect(
    () =>
      refusedSubmits.add(async () => {
        const within = (scroll.current as WithInnerView | null)?.getInnerViewRef();
        if (!within || fieldsInError.size === 0) return;
        const tops = await Promise.all([...fieldsInError].map((field) => topWithin(within, field)));
        scroll.current?.scrollTo({ y: Math.max(Math.min(...tops) - MARGIN, 0) });
      }),
    [fieldsInError],
  );

  return (
    <FieldsInError value={fieldsInError}>
      <ScrollView
        {...props}
        ref={scroll}
        innerViewRef={content as ScrollViewProps['innerViewRef']}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          viewport.current.top = nativeEvent.contentOffset.y;
          onScrolled?.(nativeEvent.contentOffset.y);
        }}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
          revealField();
        }}
      />
    </FieldsInError>
  );
}

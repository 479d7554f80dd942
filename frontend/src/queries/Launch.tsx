import { partialMatchKey, useIsFetching, type Query } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSession } from '../store/slices/session';
import { meQuery } from './me';
import { postKeys } from './post-cache';
import { queryClient } from './query-client';

/** On a bad network, the rest of the app waits no longer than this for the first post. */
const LONGEST_WAIT_MS = 1000;

const IsLaunching = createContext(false);

/**
 * True until the first post has been painted. What that post can do without waits meanwhile, and
 * whatever would stand above it keeps its room.
 */
export function useIsLaunching(): boolean {
  return use(IsLaunching);
}

function holdsUpFirstPost({ queryKey, state }: Query): boolean {
  const needed = [meQuery.queryKey, postKeys.feeds];
  return state.data === undefined && needed.some((key) => partialMatchKey(queryKey, key));
}

function LaunchEnd({ setLaunching }: { setLaunching: (isLaunching: boolean) => void }): null {
  const isAwaited = useIsFetching({ predicate: holdsUpFirstPost }, queryClient) > 0;
  useEffect(() => {
    const timer = setTimeout(setLaunching, LONGEST_WAIT_MS, false);
    return () => clearTimeout(timer);
  }, [setLaunching]);
  useEffect(() => {
    if (isAwaited) return;
    // A frame's callback runs before its paint, and a timer that it sets runs after.
    const frame = requestAnimationFrame(() => setTimeout(setLaunching, 0, false));
    return () => cancelAnimationFrame(frame);
  }, [isAwaited, setLaunching]);
  return null;
}

export function Launch({ children }: { children: ReactNode }): ReactElement {
  const [isLaunching, setLaunching] = useState(true);
  const isRestored = useSession(({ status }) => status !== 'restoring');
  return (
    <IsLaunching value={isLaunching}>
      {children}
      {isLaunching && isRestored && <LaunchEnd setLaunching={setLaunching} />}
    </IsLaunching>
  );
}

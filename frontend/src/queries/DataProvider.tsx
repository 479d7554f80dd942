import { useReactQueryDevTools } from '@dev-plugins/react-query';
import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { currentAccount } from '../services/session/account';
import { resumeEndingSessions } from '../services/session/ended-sessions';
import { restoreSession } from '../services/session/session';
import { useSession } from '../store/slices/session';
import { useFollowDevice } from './area';
import { askAhead, hasSavedPost } from './ask-ahead';
import { useIsLaunching } from './Launch';
import { startLiveData } from './live-data';
import { useMe } from './me';
import { queryClient } from './query-client';
import { wireDataLayer } from './wiring';

/** Until the profile is complete, the server would refuse everything that this starts. */
function LiveData(): null {
  const isMember = useMe().data?.profileComplete ?? false;
  useEffect(() => {
    const account = currentAccount();
    if (account && isMember) return startLiveData(account);
  }, [isMember]);
  useFollowDevice(isMember);
  return null;
}

/** A launch that has a post to show asks for nothing, and connects to nothing, until it shows. */
function Restored({ children }: { children: ReactNode }): ReactElement {
  const { status, userId } = useSession();
  const isLaunching = useIsLaunching();
  const [opensOnSavedPost] = useState(hasSavedPost);
  return (
    <IsRestoringProvider value={isLaunching && opensOnSavedPost}>
      {status === 'signed_in' && !isLaunching && <LiveData key={userId} />}
      {children}
    </IsRestoringProvider>
  );
}

/** Restores the session with its cache and queue, then renders the app and keeps it live. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const isRestored = useSession(({ status }) => status !== 'restoring');
  useReactQueryDevTools(queryClient);
  useEffect(() => {
    wireDataLayer();
    if (useSession.getState().status === 'restoring') void restoreSession(askAhead);
    return resumeEndingSessions();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      {isRestored && <Restored>{children}</Restored>}
    </QueryClientProvider>
  );
}

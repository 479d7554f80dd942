import { useReactQueryDevTools } from '@dev-plugins/react-query';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { currentAccount } from '../services/session/account';
import { resumeEndingSessions } from '../services/session/ended-sessions';
import { restoreSession } from '../services/session/session';
import { useSession } from '../store/slices/session';
import { useFollowDevice } from './area';
import { askAhead } from './ask-ahead';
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

/** Restores the session with its cache and queue, then renders the app and keeps it live. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const { status, userId } = useSession();
  useReactQueryDevTools(queryClient);
  useEffect(() => {
    wireDataLayer();
    if (useSession.getState().status === 'restoring') void restoreSession(askAhead);
    return resumeEndingSessions();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      {status === 'signed_in' && <LiveData key={userId} />}
      {status !== 'restoring' && children}
    </QueryClientProvider>
  );
}

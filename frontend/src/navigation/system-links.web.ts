import { useEffect } from 'react';
import { useSession } from '../store/slices/session';

/** The address bar holds a link until sign-in. The next person must not land on the last one's page. */
export function useSystemLinks(): void {
  useEffect(
    () =>
      useSession.subscribe(({ status }, before) => {
        const hadAccount = before.status === 'signed_in' || before.status === 'banned';
        if (status === 'signed_out' && hadAccount) history.replaceState(null, '', '/');
      }),
    [],
  );
}

import { useEffect, type ReactElement } from 'react';
import { Notifications } from '../components/notifications/Notifications';
import { QueryState } from '../components/ui/QueryState';
import { useIsLaunching } from '../queries/Launch';
import { useMe } from '../queries/me';
import { removeLinkPage } from '../services/link-page';
import { useSession } from '../store/slices/session';
import { loadFirstScreen } from './first-screen';
import { Banned, SignIn, SignUp } from './lazy-screens';
import { Navigation } from './Navigation';

/** Nothing of the app exists until someone is signed in with a finished profile. */
export function Gate(): ReactElement | null {
  const { status, userId } = useSession();
  useEffect(() => {
    if (userId) removeLinkPage();
  }, [userId]);
  switch (status) {
    case 'restoring':
      return null;
    case 'signed_out':
      return <SignIn />;
    case 'banned':
      return <Banned />;
    case 'signed_in':
      return <SignedIn key={userId} />;
  }
}

function AwaitingAccount(): null {
  useEffect(() => void loadFirstScreen(), []);
  return null;
}

function SignedIn(): ReactElement {
  const isLaunching = useIsLaunching();
  return (
    <QueryState query={useMe()} skeleton={<AwaitingAccount />}>
      {(me) =>
        me.profileComplete ? (
          <>
            <Navigation />
            {!isLaunching && <Notifications />}
          </>
        ) : (
          <SignUp />
        )
      }
    </QueryState>
  );
}

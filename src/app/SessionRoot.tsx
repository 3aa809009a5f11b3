import { useEffect, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { SessionContext } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { createSession } from '@/sync/session';
import { LaunchScreen } from './LaunchScreen';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';

export function SessionRoot(): ReactElement {
  const device = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [session] = useState(() => createSession(device));
  const state = useStore(session.state);

  useEffect(() => {
    session.restore().catch(showBoundary);
    return () => void session.close();
  }, [session, showBoundary]);

  return (
    <SessionContext value={session}>
      {state.status === 'restoring' && <LaunchScreen />}
      {state.status === 'signedOut' && <SignedOutApp expiredEmail={state.expiredEmail} />}
      {state.status === 'signedIn' && <SignedInApp account={state.account} />}
    </SessionContext>
  );
}

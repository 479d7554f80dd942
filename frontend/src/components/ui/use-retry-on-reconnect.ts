import { useEffect, useState } from 'react';
import { useConnection } from '../../store/slices/connection';

/** After `fail`, the attempt's number rises as soon as the connection comes back. */
export function useRetryOnReconnect(): { attempt: number; fail: () => void } {
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number>();
  useEffect(() => {
    if (failedAttempt !== attempt) return;
    return useConnection.subscribe(({ status }, before) => {
      if (status === 'live' && before.status !== 'live') setAttempt(attempt + 1);
    });
  }, [attempt, failedAttempt]);
  return { attempt, fail: () => setFailedAttempt(attempt) };
}

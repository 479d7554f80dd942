import type { Reservation } from '@nightlife/contract/schemas/order';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useCheckIn, type CheckIn } from '../../queries/reservations';
import { ApiError, errorMessage } from '../../services/api/api-error';
import { haptic } from '../../services/haptics';
import { showError } from '../../store/slices/overlays';
import { takeBack } from './corrections';

/** A code counts as shown again only after it has been out of view for this long. */
const OUT_OF_VIEW_MS = 2000;
/** Longer than any ticket's code, and within what the server accepts. */
const MAX_CODE_LENGTH = 200;

export type Verdict =
  | { kind: 'admitted'; reservation: Reservation; count: number }
  | { kind: 'used' | 'invalid'; message: string }
  | { kind: 'unchecked'; message: string; checkIn: CheckIn };

export interface Door {
  verdict: Verdict | undefined;
  isChecking: boolean;
  scan: (code: string) => void;
  admit: (orderId: string, count: number) => void;
  /** Sends an unanswered check-in again. It counts once, even if the first one arrived. */
  retry: () => void;
  /** Takes back the admission on screen. */
  undo: () => void;
  next: () => void;
}

function refusalOf(error: unknown, checkIn: CheckIn): Verdict {
  const message = errorMessage(error);
  if (!(error instanceof ApiError) || error.isTemporary)
    return { kind: 'unchecked', message, checkIn };
  const isUsed = ['already_used', 'too_many_guests'].includes(error.code);
  return { kind: isUsed ? 'used' : 'invalid', message };
}

/** Every check-in lets someone in, so a code that stays in view must count once. */
export function useDoor(partyId: string): Door {
  const { mutateAsync, isPending } = useCheckIn(partyId);
  const [verdict, setVerdict] = useState<Verdict>();
  const isBusy = useRef(false);
  const codeOnScreen = useRef<string>(undefined);
  const lastSeenAt = useRef(new Map<string, number>());

  async function check(checkIn: CheckIn): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      setVerdict({
        kind: 'admitted',
        reservation: await mutateAsync(checkIn),
        count: checkIn.count ?? 1,
      });
      haptic('success');
    } catch (error) {
      setVerdict(refusalOf(error, checkIn));
      haptic('error');
    } finally {
      isBusy.current = false;
    }
  }

  function scan(code: string): void {
    const now = Date.now();
    const isLingering =
      code === codeOnScreen.current || now - (lastSeenAt.current.get(code) ?? 0) < OUT_OF_VIEW_MS;
    if (code === '' || (isBusy.current && !isLingering)) return;
    lastSeenAt.current.set(code, now);
    if (isLingering) return;
    codeOnScreen.current = code;
    // The last guest's "Admitted" must not stand for this one while the server answers.
    setVerdict(undefined);
    void check({ clientId: randomUUID(), qrCode: code.slice(0, MAX_CODE_LENGTH) });
  }

  function next(): void {
    codeOnScreen.current = undefined;
    setVerdict(undefined);
  }

  async function undo(): Promise<void> {
    if (verdict?.kind !== 'admitted' || isBusy.current) return;
    isBusy.current = true;
    await takeBack(partyId, verdict.reservation, verdict.count).then(next, showError);
    isBusy.current = false;
  }

  return {
    verdict,
    isChecking: isPending,
    scan,
    admit: (orderId, count) => void check({ clientId: randomUUID(), orderId, count }),
    retry: () => void (verdict?.kind === 'unchecked' && check(verdict.checkIn)),
    undo: () => void undo(),
    next,
  };
}

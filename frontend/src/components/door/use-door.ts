import type { Reservation } from '@nightlife/contract/schemas/order';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { checkIn as sendCheckIn, type CheckIn } from '../../queries/reservations';
import { ApiError, errorMessage } from '../../services/api/api-error';
import { haptic } from '../../services/haptics';
import { showError } from '../../store/slices/overlays';
import { takeBack } from './corrections';

/** A code counts as shown again only after it has been out of view for this long. */
const OUT_OF_VIEW_MS = 2000;
/** Longer than any ticket's code, and within what the server accepts. */
const MAX_CODE_LENGTH = 200;

export type Verdict =
  | { kind: 'admitted'; reservation: Reservation; count: number; undoId: string }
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
  const [isChecking, setChecking] = useState(false);
  const [verdict, setVerdict] = useState<Verdict>();
  const isBusy = useRef(false);
  const lastSeenAt = useRef(new Map<string, number>());
  const next = (): void => setVerdict(undefined);

  async function check(checkIn: CheckIn): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setChecking(true);
    try {
      setVerdict({
        kind: 'admitted',
        reservation: await sendCheckIn(partyId, checkIn),
        count: checkIn.count ?? 1,
        undoId: randomUUID(),
      });
      haptic('success');
    } catch (error) {
      setVerdict(refusalOf(error, checkIn));
      haptic('error');
    } finally {
      isBusy.current = false;
      setChecking(false);
    }
  }

  /** An attempt that got no answer may have arrived, so the same guest's next one repeats it. */
  function attempt(wanted: Omit<CheckIn, 'clientId'>): void {
    const unanswered = verdict?.kind === 'unchecked' ? verdict.checkIn : undefined;
    const isRepeat =
      unanswered && unanswered.qrCode === wanted.qrCode && unanswered.orderId === wanted.orderId;
    // The last guest's "Admitted" must not stand for this one while the server answers.
    if (verdict?.kind !== 'admitted' || verdict.reservation.id !== wanted.orderId) next();
    void check(isRepeat ? unanswered : { clientId: randomUUID(), ...wanted });
  }

  function scan(code: string): void {
    const now = Date.now();
    const isLingering = now - (lastSeenAt.current.get(code) ?? 0) < OUT_OF_VIEW_MS;
    if (code === '' || (isBusy.current && !isLingering)) return;
    lastSeenAt.current.set(code, now);
    if (!isLingering) attempt({ qrCode: code.slice(0, MAX_CODE_LENGTH) });
  }

  async function undo(): Promise<void> {
    if (verdict?.kind !== 'admitted' || isBusy.current) return;
    isBusy.current = true;
    await takeBack(partyId, verdict.reservation, verdict.count, verdict.undoId).then(
      next,
      showError,
    );
    isBusy.current = false;
  }

  return {
    verdict,
    isChecking,
    scan,
    admit: (orderId, count) => attempt({ orderId, count }),
    retry: () => void (verdict?.kind === 'unchecked' && check(verdict.checkIn)),
    undo: () => void undo(),
    next,
  };
}

import { create } from 'zustand';

type SessionStatus = 'restoring' | 'signed_out' | 'signed_in' | 'banned';

interface SessionState {
  status: SessionStatus;
  userId: string | null;
}

export const useSession = create<SessionState>(() => ({ status: 'restoring', userId: null }));

import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface MenuAction {
  label: string;
  icon: keyof typeof Ionicons.glyphMap;
  destructive?: boolean;
  onPress: () => void;
}

interface Menu {
  title?: string;
  /** Drawn above the actions. */
  header?: (close: () => void) => ReactNode;
  actions: MenuAction[];
}

interface Overlays {
  toast: Toast | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  menu: Menu | null;
  /** The mounted overlay hosts, bottom to top. Only the top one draws. */
  hosts: string[];
}

export const useOverlays = create<Overlays>(() => ({
  toast: null,
  question: null,
  menu: null,
  hosts: [],
}));

export function showToast(toast: Toast): void {
  useOverlays.setState({ toast });
}

/** Shows why an action failed. The server's messages are fit to show. */
export function showError(error: unknown): void {
  showToast({ message: error instanceof Error ? error.message : String(error), tone: 'error' });
}

export function showMenu(menu: Menu): void {
  useOverlays.setState({ menu });
}

export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Action } from './action';

type ToastOptions = { action?: Action; tone?: 'neutral' | 'better' | 'danger' };

export type Toast = ToastOptions & { id: number; message: string; endsAt: number };

export const useToasts = create<{ current?: Toast }>(() => ({}));

const READING_MS = 4000;
const DECIDING_MS = 8000;

let lastId = 0;

/** Shows a short message in place of the last one. */
export function toast(message: string, options: ToastOptions = {}): void {
  const endsAt =
    Date.now() + (options.action || options.tone === 'danger' ? DECIDING_MS : READING_MS);
  useToasts.setState({ current: { ...options, id: ++lastId, message, endsAt } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToasts.setState({ current: undefined });
}

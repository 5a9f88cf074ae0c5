import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Action } from './action';

type ToastOptions = { action?: Action; tone?: 'neutral' | 'better' | 'danger' };

export type Toast = ToastOptions & { id: number; message: string };

export const useToasts = create<{ current?: Toast }>(() => ({}));

let lastId = 0;

/** Shows a short message in place of the last one. */
export function toast(message: string, options: ToastOptions = {}): void {
  useToasts.setState({ current: { ...options, id: ++lastId, message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToasts.setState({ current: undefined });
}

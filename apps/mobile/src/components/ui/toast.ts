import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Action } from './action';

type ToastOptions = { action?: Action; tone?: 'neutral' | 'better' | 'danger' };

export type Toast = ToastOptions & { id: number; message: string };

/** `hosts` lists the mounted places that can draw a toast; the last is the topmost. */
export const useToasts = create<{ current?: Toast; hosts: string[] }>(() => ({ hosts: [] }));

let lastId = 0;

/** Shows a short message in place of the last one. */
export function toast(message: string, options: ToastOptions = {}): void {
  useToasts.setState({ current: { ...options, id: ++lastId, message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToasts.setState({ current: undefined });
}

import type { KeyboardEvent } from 'react';

import { growingWith } from '@/components/ui/Field';

/** A browser's field must be told its height. At a desk, Enter sends and Shift+Enter breaks a line. */
export function messageFieldProps(text: string, send: () => void): object {
  return {
    ...growingWith(text),
    onKeyPress(event: KeyboardEvent) {
      const isEnter = event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing;
      if (!isEnter || matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      send();
    },
  };
}

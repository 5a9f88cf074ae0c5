import type { KeyboardEvent } from 'react';

const CHARACTERS_PER_LINE = 24;
const MOST_LINES = 4;

/** A browser's field must be told its height. At a desk, Enter sends and Shift+Enter breaks a line. */
export function messageFieldProps(text: string, send: () => void): object {
  const wrapped = Math.ceil(text.length / CHARACTERS_PER_LINE);
  return {
    numberOfLines: Math.min(MOST_LINES, Math.max(wrapped, text.split('\n').length)),
    onKeyPress(event: KeyboardEvent) {
      const isEnter = event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing;
      if (!isEnter || matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      send();
    },
  };
}

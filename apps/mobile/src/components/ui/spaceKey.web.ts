import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  event.currentTarget.click();
}

/** react-native-web answers the space bar only on buttons, and not on switches, radios or tabs. */
export function spaceKeyProps(role: Role): object {
  return role === 'button' || role === 'link' ? {} : { onKeyDown: clickOnSpace };
}

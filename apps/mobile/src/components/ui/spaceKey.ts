import type { Role } from 'react-native';

/** Phones activate every control themselves; see the browser's twin of this file. */
export function spaceKeyProps(_role: Role): object {
  return {};
}

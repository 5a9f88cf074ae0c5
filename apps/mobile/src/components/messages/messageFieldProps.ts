import type { TextInputProps } from 'react-native';

/** A phone's field grows by itself, and its return key makes a new line. See the browser's twin. */
export function messageFieldProps(_text: string, _send: () => void): TextInputProps {
  return {};
}

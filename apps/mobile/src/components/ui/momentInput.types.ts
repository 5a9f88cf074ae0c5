export type MomentInputProps = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, or the empty string while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  min?: string;
  max?: string;
  /** Where a phone's picker opens while there is no value. */
  openAt?: string;
  invalid: boolean;
  noteId?: string;
};

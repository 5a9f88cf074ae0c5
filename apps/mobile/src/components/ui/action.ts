/** A next step that a part offers as a button. */
export type Action = { label: string; onPress: () => void };

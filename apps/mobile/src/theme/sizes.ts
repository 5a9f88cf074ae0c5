export const sizes = {
  touch: 44,
  /** Steppers and the main button, which are pressed mid-set. */
  gymTouch: 56,
  /** The widest that the app grows on a tablet or a desktop. */
  column: 520,
} as const;

export const wraps = '';

export const messages = '';

export const music = '';

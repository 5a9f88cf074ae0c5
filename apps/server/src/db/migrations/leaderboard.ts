export const leaderboard = '';

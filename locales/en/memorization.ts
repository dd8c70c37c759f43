export const memorization = {};

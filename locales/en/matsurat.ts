export const matsurat = {};

export const tasbih = {};

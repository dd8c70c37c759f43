export const hadith = {};

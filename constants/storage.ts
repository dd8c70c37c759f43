/** The size to which AsyncStorage's database may grow on Android. The library's default is 6. */
export const STORAGE_SIZE_MEGABYTES = 64;

/** Each `name` has a title and a description under `settings.licenses.credits`. */
export const CONTENT_CREDITS = [
  { name: 'quranText', url: 'https://tanzil.net' },
  { name: 'translations', url: 'https://tanzil.net/trans/' },
  { name: 'recitations', url: 'https://everyayah.com' },
  { name: 'wordAudio', url: 'https://quran.com' },
  { name: 'hadith', url: null },
  { name: 'adhan', url: 'https://commons.wikimedia.org/wiki/File:Beautiful_adhan.ogg' },
  { name: 'cities', url: 'https://www.geonames.org' },
  { name: 'font', url: 'https://software.sil.org/scheherazade/' },
  { name: 'icons', url: 'https://feathericons.com' },
  { name: 'classifier', url: 'https://github.com/infinitered/nsfwjs' },
  { name: 'speechModel', url: 'https://alphacephei.com/vosk/models' },
] as const;

/** Libraries that Gradle adds to the app, and that the npm lock file therefore does not list. */
export const NATIVE_LIBRARIES = [
  { name: 'AndroidX, Media3', license: 'Apache-2.0', url: 'https://github.com/androidx/androidx' },
  { name: 'Apache Commons', license: 'Apache-2.0', url: 'https://commons.apache.org' },
  { name: 'Boost', license: 'BSL-1.0', url: 'https://www.boost.org' },
  { name: 'Brotli', license: 'MIT', url: 'https://github.com/google/brotli' },
  { name: 'EventBus', license: 'Apache-2.0', url: 'https://greenrobot.org/eventbus/' },
  { name: 'Folly, fbjni, SoLoader', license: 'Apache-2.0', url: 'https://github.com/facebook/folly' },
  { name: 'Fresco', license: 'MIT', url: 'https://github.com/facebook/fresco' },
  { name: 'Google Play services', license: 'Android SDK License', url: 'https://developer.android.com/studio/terms' },
  { name: 'Guava, Gson', license: 'Apache-2.0', url: 'https://github.com/google/guava' },
  { name: 'Hermes', license: 'MIT', url: 'https://github.com/facebook/hermes' },
  // JNA is offered under the LGPL or the Apache License.
  { name: 'JNA', license: 'Apache-2.0', url: 'https://github.com/java-native-access/jna' },
  { name: 'Kotlin, kotlinx', license: 'Apache-2.0', url: 'https://github.com/JetBrains/kotlin' },
  {
    name: 'Material Components',
    license: 'Apache-2.0',
    url: 'https://github.com/material-components/material-components-android',
  },
  { name: 'OkHttp, Okio', license: 'Apache-2.0', url: 'https://github.com/square/okhttp' },
  { name: 'ONNX Runtime', license: 'MIT', url: 'https://github.com/microsoft/onnxruntime' },
  { name: 'Pika', license: 'MIT', url: 'https://github.com/lukmccall/pika' },
  { name: 'SQLite', license: 'Public domain', url: 'https://www.sqlite.org/copyright.html' },
  { name: 'Vosk', license: 'Apache-2.0', url: 'https://github.com/alphacep/vosk-api' },
];

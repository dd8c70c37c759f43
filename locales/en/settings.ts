export const settings = {
  general: 'General',
  language: 'Language',
  translation: 'Translation',
  signedOut: 'Optional. Lets you reset a forgotten PIN',
  rerunSetup: 'Run setup again',
  appearance: 'Appearance',
  themes: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  data: 'Your data',
  about: 'About',
  version: 'Version',
  export: {
    title: 'Export data',
    description: 'One file with your history, settings and location',
    failed: 'The export did not finish. Check that the phone has free space, then try again.',
    tooLarge: 'This export is above {{size}}, so Jeda cannot import it again.',
  },
  import: {
    title: 'Import data',
    description: 'Restore an export from any phone',
    question: 'Import this file?',
    exportedOn: 'Exported on {{date}}. It holds your settings and:',
    counts: {
      limits: 'Daily limits',
      worshipDays: 'Days of worship',
      activityDays: 'Days of activity',
      practices: 'Practices',
      bookmarks: 'Bookmarks',
      recitations: 'Scored recitations',
    },
    warning: 'This replaces your history and settings. The PIN and downloads stay.',
    action: 'Import',
    done: 'Your data has been imported.',
    failed: 'The import did not finish. Check that the phone has free space, then try again.',
    unreadable: 'That file could not be read. Save it to this phone, then try again.',
    refused: 'Nothing was imported',
    chooseAnother: 'Choose a file',
    problems: {
      empty: 'This file is empty. It may not have finished downloading.',
      foreign: 'This file is not a Jeda export. Look for a name like jeda-2027-01-15.json.',
      encoding: 'This export was saved again as UTF-16. Use the original file, or save it as UTF-8.',
      damaged: 'This export is damaged or incomplete. Download it again, or make a new one.',
      invalidRecord: 'The part “{{name}}” of this export is damaged. Use the original file, or make a new one.',
      newerVersion: 'This export comes from a newer version of Jeda. Update the app, then try again.',
      tooLarge: 'This file is larger than {{size}}, the most that Jeda can import.',
    },
  },
  deletion: {
    title: 'Delete all data',
    question: 'Delete all data?',
    description:
      'This cannot be undone. To keep a copy, export first.\n\nYour history, settings, downloads and PIN are removed from this phone. Limits, protection and the Adhan stop, and you are signed out.',
    done: 'All data has been deleted.',
    failed: 'Not everything could be deleted. Please try again.',
  },
  privacy: {
    title: 'Privacy',
    heading: 'Your data stays with you',
    summary: 'Jeda has no ads and no tracking. This page lists everything that leaves your phone, and when.',
    sections: {
      phone: 'Stays on this phone',
      server: 'Sent to Jeda’s server',
      websites: 'Fetched from other sites',
      control: 'In your hands',
    },
    topics: {
      records: {
        title: 'History, settings and PIN',
        body: 'Your worship, reading, searches and PIN are not sent anywhere, and are left out of Android’s cloud backup.',
      },
      usage: {
        title: 'Apps and screen time',
        body: 'Jeda sees which apps are installed and how long they are open. It never reads your messages or files.',
      },
      screen: {
        title: 'The screen',
        body: 'While protection is on, the screen is checked in memory once a second and then discarded. When something is hidden, only the time and the app are noted.',
      },
      voice: {
        title: 'Your voice',
        body: 'Recitation is recognized on the phone. The sound is never saved or sent.',
      },
      location: {
        title: 'Location',
        body: 'Android finds your position, following the phone’s location settings. Jeda calculates prayer times and the Qibla here, and sends your position to no one.',
      },
      suggestion: {
        title: 'During setup',
        body: 'If you choose less screen time and are online: your language, your goals and who the phone is for. The server passes them to an AI provider to suggest limits.',
      },
      assistant: {
        title: 'When you ask the assistant',
        body: 'Your question, your language and up to five matching verses and hadith, which the server passes to an AI provider. If you are signed in, the server also sees your account. It does not keep questions, but the provider may.',
      },
      signIn: {
        title: 'When you sign in or reset the PIN',
        body: 'Your email address, your language and the code that you type. A mail provider delivers the code. The server keeps your address until you delete your account.',
      },
      signedIn: {
        title: 'While you are signed in',
        body: 'Each time you open Jeda, it identifies your account to ask whether another phone has signed in. Signing out and deleting the account are sent too.',
      },
      audio: {
        title: 'When you play or download Qur’an audio',
        body: 'Verses come from everyayah.com and words from audio.qurancdn.com. They see which reciter, verse or word is requested. Downloaded audio needs no request.',
      },
      downloads: {
        title: 'When you ask for a download',
        body: 'The Adhan recording comes from {{adhanHost}}, and the listening pack from {{speechHost}}.',
      },
      address: {
        title: 'Your internet address',
        body: 'Every server that Jeda contacts sees it. Jeda’s own server keeps a scrambled form for at most a day, to prevent abuse.',
      },
      sharing: {
        title: 'Exporting and sharing',
        body: 'An export, or a verse that you share, goes only to the app that you choose. An export holds your location and chat, but no PIN or sign-in. Anyone with the file can read it.',
      },
      deletion: {
        title: 'Deleting',
        body: '“Delete all data” clears this phone. To remove your email address from the server too, first delete your account under Account.',
      },
    },
  },
  licenses: {
    title: 'Credits and licences',
    content: 'Content',
    nativeLibraries: 'Android libraries',
    packages: 'Open-source packages',
    withoutText: 'This package is published under the licence {{license}}.',
    linkFailed: 'No browser could open that link.',
    credits: {
      quranText: { title: 'Qur’an text', description: 'The Tanzil Project, tanzil.net. CC BY 3.0' },
      translations: {
        title: 'Qur’an translations',
        description:
          'Saheeh International, and Indonesia’s Ministry of Religious Affairs, through Tanzil and quran-json. For non-commercial use',
      },
      recitations: { title: 'Recitations', description: 'The named reciters, through EveryAyah' },
      wordAudio: { title: 'Word-by-word audio', description: 'Quran.com' },
      hadith: {
        title: 'Hadith and Al-Ma’tsurat',
        description:
          'Classical Arabic texts. Their translations were written by an AI model and await a scholar’s review',
      },
      adhan: { title: 'Adhan recording', description: 'Adam-synagda, Wikimedia Commons. CC0' },
      cities: { title: 'Cities', description: 'GeoNames. CC BY 4.0' },
      font: { title: 'Arabic typeface', description: 'Scheherazade New, by SIL. Open Font License 1.1' },
      icons: { title: 'Icons', description: 'Feather, by Cole Bemis. MIT' },
      classifier: { title: 'Image classifier', description: 'NSFWJS, by Infinite Red. MIT' },
      speechModel: { title: 'Arabic speech model', description: 'Vosk, by Alpha Cephei. Apache 2.0' },
    },
  },
};

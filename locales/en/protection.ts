export const protection = {
  toggle: { title: 'Block explicit images', description: 'In every app, checked on this phone' },
  blockedToday: 'blocked today',
  states: {
    on: { title: 'Protection is on', description: 'Nothing is saved or sent.' },
    off: { title: 'Protection is off', description: 'Turn it on to hide explicit images.' },
    waiting: { title: 'Waiting for the screen check', description: 'It starts within a few seconds.' },
    paused: { title: 'Needs your attention', description: 'Images are not being checked.' },
    unsupported: { title: 'Protection is unavailable', description: 'It needs Android 11 or newer.' },
  },
  permissionNeeded: 'Protection paused — permission needed',
  reviewPermissions: 'Review permissions',
  stalled: {
    title: 'Still waiting?',
    description: 'The phone may have stopped Jeda. In Accessibility, switch Jeda off and on again.',
  },
  unsupportedNote: 'Limits and the PIN still work on this phone.',
  sensitivity: {
    title: 'Sensitivity',
    low: { title: 'Low', description: 'Only clearly explicit images' },
    medium: { title: 'Medium', description: 'A balance for most families' },
    high: { title: 'High', description: 'Also hides revealing images, but makes more mistakes' },
  },
  forParents: 'For parents',
  uninstallGuard: {
    title: 'Uninstall guard',
    description: 'Slows removal of Jeda, but cannot prevent it',
  },
  limitations:
    'Jeda cannot see private browser tabs or apps that forbid screenshots, and does not recognize violence. An image may show for about a second, a small one for longer, and an ordinary picture is sometimes hidden by mistake.',
  setup: {
    title: 'Protection',
    disclosure: {
      title: 'Before you turn it on',
      description:
        'Jeda uses Android’s accessibility service to take a picture of the screen every second, even while Jeda is closed, to find and hide explicit images.',
      memory: { title: 'Checked in memory', description: 'Each picture is checked on this phone, then discarded.' },
      text: { title: 'No text is read', description: 'Jeda does not read messages, passwords or what you type.' },
      storage: {
        title: 'Nothing is saved or sent',
        description: 'When something is hidden, only the time and the app are noted, on this phone.',
      },
      agree: 'Agree and continue',
      decline: 'Not now',
    },
    permissions: {
      title: 'Three permissions',
      description: 'Each opens the phone’s Settings. Choose Jeda there, switch it on and come back.',
      allow: 'Allow {{permission}}',
      allowed: 'Allowed',
      restrictedTitle: 'Is the switch greyed out?',
      restrictedDescription: 'Open Settings, Apps, Jeda. Tap the three dots and choose “Allow restricted settings”.',
      turnOn: 'Turn on protection',
    },
  },
  block: {
    label: 'Content hidden',
    title: 'Let’s guard our gaze',
    transliteration: 'A‘ūdhu billāhi minash-shayṭānir-rajīm',
    meaning: 'I seek refuge in Allah from the accursed Satan',
    note: 'This may not be suitable. No picture was saved or sent.',
    failed: 'That did not work. Try again, or go to the home screen.',
  },
  log: {
    title: 'Guard log',
    summary: 'Interruptions, clock changes and PIN lockouts',
    empty: {
      title: 'Nothing to report',
      description:
        'If protection or limits stop, the clock is changed or someone tries to guess the PIN, you will see it here.',
    },
    notRunning: { limits: 'Limits were not running', protection: 'Protection was not running' },
    since: 'From {{date}}, {{time}}',
    permissionRevoked: 'A permission was turned off',
    clockChanged: 'The clock was changed',
    clockForward: 'Forward by {{duration}}',
    clockBack: 'Back by {{duration}}',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    uninstallGuardDisabled: { title: 'The uninstall guard was turned off', description: 'In the phone’s Settings' },
    pinLockout: { title: 'The PIN was locked', description: 'After five wrong tries' },
    pinReset: { title: 'The PIN was reset', description: 'With an emailed code' },
  },
};

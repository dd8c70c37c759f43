/** Material 3 colour roles, with Jeda's additions for status and for the usage categories. */
export const LIGHT_COLORS = {
  primary: '#6750A4',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EADDFF',
  onPrimaryContainer: '#21005D',
  surface: '#FFFBFE',
  surfaceContainerLow: '#F7F2FA',
  surfaceContainer: '#F3EDF7',
  surfaceContainerHighest: '#E6E0E9',
  dialogSurface: '#FFFBFE',
  onSurface: '#1C1B1F',
  onSurfaceVariant: '#49454F',
  outline: '#79747E',
  outlineVariant: '#CAC4D0',
  divider: '#E3DDE7',
  inverseSurface: '#313033',
  inverseOnSurface: '#F4EFF4',
  inversePrimary: '#D0BCFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FFDAD6',
  onErrorContainer: '#8C1D18',
  success: '#256D2A',
  successContainer: '#DCEFDC',
  onSuccessContainer: '#1B5E20',
  warning: '#8A4B00',
  warningContainer: '#FFE2B3',
  onWarningContainer: '#5C3300',
  worship: '#6750A4',
  social: '#C2497D',
  messaging: '#2A7FB8',
  games: '#C77700',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type ColorPalette = Record<ColorRole, string>;

export const DARK_COLORS: ColorPalette = {
  primary: '#D0BCFF',
  onPrimary: '#381E72',
  primaryContainer: '#4F378B',
  onPrimaryContainer: '#EADDFF',
  surface: '#10131C',
  surfaceContainerLow: '#1D1B20',
  surfaceContainer: '#211F26',
  surfaceContainerHighest: '#36343B',
  dialogSurface: '#2B2930',
  onSurface: '#E6E1E5',
  onSurfaceVariant: '#CAC4D0',
  outline: '#938F99',
  outlineVariant: '#49454F',
  divider: '#34313A',
  inverseSurface: '#E6E1E5',
  inverseOnSurface: '#313033',
  inversePrimary: '#6750A4',
  scrim: 'rgba(0, 0, 0, 0.65)',
  error: '#FFB4AB',
  onError: '#690005',
  errorContainer: '#5F1A17',
  onErrorContainer: '#FFDAD6',
  success: '#8FD694',
  successContainer: '#17391C',
  onSuccessContainer: '#B9EBBC',
  warning: '#FFC46B',
  warningContainer: '#5A3D00',
  onWarningContainer: '#FFE2B3',
  worship: '#D0BCFF',
  social: '#F19BC0',
  messaging: '#86C5F0',
  games: '#F9B775',
};

/** The colours of hero cards and full-screen pauses, which are the same in both themes. */
export const DUSK_COLORS = {
  top: '#2B1B5E',
  middle: '#5B43A0',
  bottom: '#A5668F',
  amber: '#FFD58A',
  onDusk: '#FFFFFF',
  track: 'rgba(255, 255, 255, 0.24)',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** The background and foreground roles of a tinted surface such as a chip or a banner. */
export const TONE_ROLES: Record<Tone, { background: ColorRole; foreground: ColorRole }> = {
  neutral: { background: 'surfaceContainerHighest', foreground: 'onSurfaceVariant' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
};

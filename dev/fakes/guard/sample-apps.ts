import type { InstalledApp, SystemCategory } from '@/types/guard';

export const JEDA_PACKAGE = 'id.jeda.app';
export const LAUNCHER_PACKAGE = 'com.android.launcher3';

const SAMPLE_INSTALL_TIME_MS = Date.UTC(2025, 0, 1);

/** Returns an app whose icon is its initial on a square of `color`. */
export function createSampleApp(
  packageName: string,
  label: string,
  systemCategory: SystemCategory | null,
  color = '#5F6368',
): InstalledApp {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><rect width="48" height="48" rx="12" fill="${color}"/>` +
    `<text x="24" y="32" font-family="Roboto,sans-serif" font-size="24" font-weight="600" text-anchor="middle" fill="#FFF">` +
    `&#${label.codePointAt(0)};</text></svg>`;
  const iconUri = `data:image/svg+xml;base64,${btoa(svg)}`;
  return { packageName, label, iconUri, systemCategory, installedAt: SAMPLE_INSTALL_TIME_MS };
}

export const SAMPLE_APPS = {
  instagram: createSampleApp('com.instagram.android', 'Instagram', 'social', '#C13584'),
  tikTok: createSampleApp('com.ss.android.ugc.trill', 'TikTok', 'social', '#22252B'),
  facebook: createSampleApp('com.facebook.katana', 'Facebook', 'social', '#1769D6'),
  youTube: createSampleApp('com.google.android.youtube', 'YouTube', 'video', '#D32F2F'),
  whatsApp: createSampleApp('com.whatsapp', 'WhatsApp', 'social', '#128C5E'),
  telegram: createSampleApp('org.telegram.messenger', 'Telegram', 'social', '#2481B8'),
  mobileLegends: createSampleApp('com.mobile.legends', 'Mobile Legends', 'game', '#A9690B'),
  roblox: createSampleApp('com.roblox.client', 'Roblox', 'game', '#455A64'),
  chrome: createSampleApp('com.android.chrome', 'Chrome', null, '#2E7D32'),
  gmail: createSampleApp('com.google.android.gm', 'Gmail', 'social', '#C5402F'),
  maps: createSampleApp('com.google.android.apps.maps', 'Maps', 'maps', '#00796B'),
  calculator: createSampleApp('com.google.android.calculator', 'Calculator', null),
};

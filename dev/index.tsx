import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createPreviewApi } from './fakes/api';
import { createPreviewContentDatabase } from './fakes/content-database';
import { createFakePhone, type FakePhone } from './fakes/fake-phone';
import { connectAdhanHandlers } from './fakes/notifications';
import { connectBrowserMedia } from './preview/browser-media';
import { browserStorage } from './preview/browser-storage';
import { simulateFontScale } from './preview/font-scale';
import { PreviewRoot } from './preview/PreviewRoot';
import { loadSampleWeek } from './sample-week';

declare global {
  interface Window {
    /** For Playwright and the browser console. */
    phone: FakePhone;
    loadSampleWeek(): Promise<void>;
  }
}

const phone = createFakePhone({
  storage: browserStorage,
  startMs: Date.now(),
  readSourceMs: () => Date.now(),
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  locale: navigator.language,
  grantedPermissions: [],
  contentDatabase: createPreviewContentDatabase(),
  createApi: createPreviewApi,
});
const routes = require.context('../app');

window.phone = phone;
window.loadSampleWeek = () => loadSampleWeek(phone);
simulateFontScale();
connectBrowserMedia(phone);
connectAdhanHandlers(phone);
phone.system.logError = console.warn;
phone.screenGuard.openJeda();
setInterval(phone.screenGuard.poll, 1000);
setInterval(phone.notifications.deliverDueAlarms, 1000);
registerRootComponent(() => <PreviewRoot phone={phone} routes={routes} />);

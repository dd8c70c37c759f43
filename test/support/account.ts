import { requestCode, signIn } from '@/services/account/account-service';
import type { AppServices } from '@/types/app-services';

import { getTestApi } from './api';

export const TEST_EMAIL = 'aisyah@example.com';

export async function signInAs(phone: AppServices, email = TEST_EMAIL) {
  await requestCode(phone, email, 'signIn');
  await signIn(phone, email, getTestApi(phone).getLatestCode(email));
}

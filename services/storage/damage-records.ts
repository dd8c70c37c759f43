import * as v from 'valibot';

import { defineRecord } from './records';

/** True from the moment a damaged value is set aside, possibly in the background, until the user has been told. */
export const unreportedDamageRecord = defineRecord('unreported-damage', v.boolean(), false);

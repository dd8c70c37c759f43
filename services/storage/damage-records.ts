import { boolean } from 'yup';

import { defineRecord } from './records';

/** True from the moment a damaged value is set aside, possibly in the background, until the user has been told. */
export const unreportedDamageRecord = defineRecord('unreported-damage', boolean().required(), false);

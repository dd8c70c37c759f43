import { account } from './account';
import { activity } from './activity';
import { assistant } from './assistant';
import { audio } from './audio';
import { common } from './common';
import { hadith } from './hadith';
import { limits } from './limits';
import { matsurat } from './matsurat';
import { memorization } from './memorization';
import { pin } from './pin';
import { prayer } from './prayer';
import { protection } from './protection';
import { qibla } from './qibla';
import { quran } from './quran';
import { reminder } from './reminder';
import { search } from './search';
import { settings } from './settings';
import { setup } from './setup';
import { tasbih } from './tasbih';
import { today } from './today';
import { worship } from './worship';

export const id = {
  account,
  activity,
  assistant,
  audio,
  common,
  hadith,
  limits,
  matsurat,
  memorization,
  pin,
  prayer,
  protection,
  qibla,
  quran,
  reminder,
  search,
  settings,
  setup,
  tasbih,
  today,
  worship,
};

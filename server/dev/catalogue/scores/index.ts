import { beforeDaybreak } from './before-daybreak.js';
import { cyclingToTheSea } from './cycling-to-the-sea.js';
import { farewell } from './farewell.js';
import { momsKitchen } from './moms-kitchen.js';
import { moonOverChangan } from './moon-over-changan.js';
import { noOvertime } from './no-overtime.js';
import type { Score } from './score.js';
import { singTogether } from './sing-together.js';
import { theRedUmbrella } from './the-red-umbrella.js';
import { waitingForYou } from './waiting-for-you.js';

export const scores: Score[] = [
  waitingForYou,
  singTogether,
  cyclingToTheSea,
  noOvertime,
  momsKitchen,
  theRedUmbrella,
  moonOverChangan,
  beforeDaybreak,
  farewell,
];

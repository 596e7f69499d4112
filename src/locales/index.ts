import { about } from './about';
import { account } from './account';
import { ads } from './ads';
import { common } from './common';
import { crash } from './crash';
import { dictionary } from './dictionary';
import { errors } from './errors';
import { library } from './library';
import { player } from './player';
import { playlists } from './playlists';
import { requests } from './requests';
import { settings } from './settings';
import { signIn } from './sign-in';
import { sync } from './sync';

/** Each property is the first segment of its strings' keys, as in `t('common.retry')`. */
export const stringsByNamespace = {
  about,
  account,
  ads,
  common,
  crash,
  dictionary,
  errors,
  library,
  player,
  playlists,
  requests,
  settings,
  signIn,
  sync,
};

import { about } from './about';
import { account } from './account';
import { ads } from './ads';
import { common } from './common';
import { crash } from './crash';
import { dictionary } from './dictionary';
import { errors } from './errors';
import { grammar } from './grammar';
import { library } from './library';
import { player } from './player';
import { playlists } from './playlists';
import { reports } from './reports';
import { requests } from './requests';
import { settings } from './settings';
import { signIn } from './sign-in';
import { sync } from './sync';
import { tutor } from './tutor';

/** Each property is the first segment of its strings' keys, as in `t('common.retry')`. */
export const stringsByNamespace = {
  about,
  account,
  ads,
  common,
  crash,
  dictionary,
  errors,
  grammar,
  library,
  player,
  playlists,
  reports,
  requests,
  settings,
  signIn,
  sync,
  tutor,
};

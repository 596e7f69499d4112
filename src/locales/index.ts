import { about } from './about';
import { account } from './account';
import { ads } from './ads';
import { common } from './common';
import { crash } from './crash';
import { dictionary } from './dictionary';
import { editor } from './editor';
import { errors } from './errors';
import { grammar } from './grammar';
import { library } from './library';
import { lyricEditor } from './lyric-editor';
import { lyricImport } from './lyric-import';
import { player } from './player';
import { playlists } from './playlists';
import { practice } from './practice';
import { reports } from './reports';
import { requests } from './requests';
import { review } from './review';
import { settings } from './settings';
import { signIn } from './sign-in';
import { songEditor } from './song-editor';
import { songWords } from './song-words';
import { sync } from './sync';
import { timingEditor } from './timing-editor';
import { tutor } from './tutor';
import { vocabulary } from './vocabulary';
import { wordEditor } from './word-editor';

/** Each property is the first segment of its strings' keys, as in `t('common.retry')`. */
export const stringsByNamespace = {
  about,
  account,
  ads,
  common,
  crash,
  dictionary,
  editor,
  errors,
  grammar,
  library,
  lyricEditor,
  lyricImport,
  player,
  playlists,
  practice,
  reports,
  requests,
  review,
  settings,
  signIn,
  songEditor,
  songWords,
  sync,
  timingEditor,
  tutor,
  vocabulary,
  wordEditor,
};

export { SongWordsScreen as default } from '@/features/song-words/song-words-screen';

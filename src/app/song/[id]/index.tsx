export { SongLinkScreen as default } from '@/features/player/song-link-screen';

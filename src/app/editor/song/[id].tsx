export { SongEditorScreen as default } from '@/features/editor/song/song-editor-screen';

export { EditorScreen as default } from '@/features/editor/home/editor-screen';

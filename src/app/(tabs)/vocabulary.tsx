export { VocabularyScreen as default } from '@/features/vocabulary/vocabulary-screen';

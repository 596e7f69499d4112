export { GrammarScreen as default } from '@/features/grammar/grammar-screen';

export { NotFoundScreen as default } from '@/features/library/not-found-screen';

export { TutorScreen as default } from '@/features/tutor/tutor-screen';

export { ReviewScreen as default } from '@/features/quiz/review-screen';

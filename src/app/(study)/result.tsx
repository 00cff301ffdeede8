export { ResultScreen as default } from '@/features/quiz/result-screen';

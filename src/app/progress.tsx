export { ProgressScreen as default } from '@/features/home/progress/progress-screen';

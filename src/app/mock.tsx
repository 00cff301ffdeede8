export { MockScreen as default } from '@/features/practice/mock-screen';

export { GuideScreen as default } from '@/features/practice/guide-screen';

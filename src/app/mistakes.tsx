export { MistakesScreen as default } from '@/features/practice/mistakes-screen';

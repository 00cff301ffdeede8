export { MnemonicsScreen as default } from '@/features/knowledge/reference-screens';

export { FormulasScreen as default } from '@/features/knowledge/reference-screens';

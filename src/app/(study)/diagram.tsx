export { DiagramScreen as default } from '@/features/quiz/diagram-screen';

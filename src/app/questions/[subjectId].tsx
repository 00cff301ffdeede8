export { QuestionListScreen as default } from '@/features/practice/question-list-screen';

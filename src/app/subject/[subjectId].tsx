export { SubjectScreen as default } from '@/features/practice/subject-screen';

export { TopicScreen as default } from '@/features/practice/topic-screen';

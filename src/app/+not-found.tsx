export { NotFoundScreen as default } from '@/components/message-screen';

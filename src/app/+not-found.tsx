export { NotFoundScreen as default } from '@/components/ui/message-screen';

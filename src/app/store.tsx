export { StoreScreen as default } from '@/features/shop/store-screen';

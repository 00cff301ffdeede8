import { startApp } from '@/start-app';
import { deviceServices } from '@/services/device-services';

startApp({ services: deviceServices });

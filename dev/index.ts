import { startApp } from '@/start-app';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import { deviceServices } from '@/services/device-services';
import { FakeBilling } from './fake-billing';
import { FakeReminders } from './fake-reminders';
import { PaymentSheet, showPaymentSheet } from './payment-sheet';

const fakeBilling = new FakeBilling({
  storage: deviceServices.storage,
  choosePaymentOutcome: showPaymentSheet,
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
});
const fakeReminders = new FakeReminders();

// The debugger console and the browser tests control the stand-ins through these globals.
Object.assign(globalThis, { fakeBilling, fakeReminders });

startApp({
  services: {
    ...deviceServices,
    billing: fakeBilling,
    reminders: Platform.OS === 'web' ? fakeReminders : deviceServices.reminders,
  },
  Overlay: PaymentSheet,
});

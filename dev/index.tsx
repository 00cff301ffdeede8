import { startApp } from '@/start-app';
import * as Network from 'expo-network';
import { Platform } from 'react-native';
import { deviceServices } from '@/services/device-services';
import { createStoreBilling } from '@/services/store-billing';
import { DevTools } from './dev-tools';
import { FakeBilling } from './fake-billing';
import { FakeReminders } from './fake-reminders';
import { showPaymentSheet } from './payment-sheet';

const fakeBilling = new FakeBilling({
  storage: deviceServices.storage,
  choosePaymentOutcome: showPaymentSheet,
});
const fakeReminders = new FakeReminders();

// The debugger console and the browser tests control the stand-ins through these globals.
Object.assign(globalThis, { fakeBilling, fakeReminders });

startApp({
  services: {
    ...deviceServices,
    billing: createStoreBilling(fakeBilling, Network),
    reminders: Platform.OS === 'web' ? fakeReminders : deviceServices.reminders,
  },
  Overlay: () => <DevTools fakeBilling={fakeBilling} />,
});

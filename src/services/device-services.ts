import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { nativeStore } from '../../modules/store-billing';
import { backupFiles } from './backup-files';
import { notificationReminders } from './notification-reminders';
import type { Services } from './services';
import { createStoreBilling } from './store-billing';

export const deviceServices: Services = {
  billing: createStoreBilling(nativeStore),
  reminders: notificationReminders,
  storage: AsyncStorage,
  backupFiles,
  createUuid: randomUUID,
};

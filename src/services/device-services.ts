import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Network from 'expo-network';
import { nativeStore } from '../../modules/store-billing';
import { backupFiles } from './backup-files';
import { notificationReminders } from './notification-reminders';
import type { Services } from './services';
import { acquireStorageLock } from './storage-lock';
import { createStoreBilling } from './store-billing';

export const deviceServices: Services = {
  billing: createStoreBilling(nativeStore, Network),
  reminders: notificationReminders,
  storage: AsyncStorage,
  acquireStorageLock,
  backupFiles,
  createUuid: randomUUID,
};

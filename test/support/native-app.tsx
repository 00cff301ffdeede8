import { AppState } from 'react-native';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/ui/use-single-tap';
import { AppProviders } from '@/features/shell/app-providers';
import { createServices } from './app-store';
import { MemoryStorage } from './memory-storage';
import { createStorageEntries, createUserData } from './sample-data';

export function advanceTime(ms = DOUBLE_TAP_TIMEOUT_MS + 10) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function launchApp(initialUrl, services) {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
}

/** Launches the app on `data`, which owns the complete pack unless it says otherwise, and returns its services. */
export async function renderApp(initialUrl, data = {}, serviceOverrides = {}) {
  const entries = await createStorageEntries(createUserData({ productIds: ['shoatsu.complete'], ...data }));
  const services = { ...createServices({ storage: new MemoryStorage(entries) }), ...serviceOverrides };
  await launchApp(initialUrl, services);
  return services;
}

export async function pressElement(element) {
  fireEvent.press(element, { nativeEvent: { pageX: 0, pageY: 0 } });
  await advanceTime();
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function changeAppState(status) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(status)));
  await advanceTime(0);
}

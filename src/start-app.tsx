import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { FONTS } from './features/shell/fonts';
import { Root } from './root';
import type { Services } from './services/services';

/** Starts the app with the given services. `Overlay` renders above every screen. */
export function startApp({ services, Overlay }: { services: Services; Overlay?: ComponentType }): void {
  void preventAutoHideAsync();
  // The fonts load while the router's modules evaluate. `AppProviders` waits for them and handles a failure.
  loadAsync(FONTS).catch(() => undefined);
  registerRootComponent(() => <Root services={services}>{Overlay && <Overlay />}</Root>);
}

import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { Root } from './root';
import type { Services } from './services/services';

/** Starts the app with the given services. `Overlay` renders above every screen. */
export function startApp({ services, Overlay }: { services: Services; Overlay?: ComponentType }): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <Root services={services}>{Overlay && <Overlay />}</Root>);
}

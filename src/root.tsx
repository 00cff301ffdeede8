import { ExpoRoot } from 'expo-router';
import { AppProviders, type AppProvidersProps } from './features/shell/app-providers';

const routes = require.context('./app', true, /\.tsx$/);

export function Root({ services, children }: AppProvidersProps) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}

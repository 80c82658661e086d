import { ExpoRoot } from 'expo-router';

import { ServicesContext } from './contexts/ServicesContext';

const routeModules = require.context('./app', true, /\.js$/);

export function AppRoot({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeModules} />
    </ServicesContext>
  );
}

import './src/platform/native/polyfills';
import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { registerSurfaceHandlers } from './src/platform/native/surfaces/registerSurfaceHandlers';
import { forwardSystemLinks } from './src/platform/native/surfaces/systemLinks';
import { registerHeadlessOvernightTask } from './src/platform/native/writing/systemOvernightTask';
import { receiveInboundEvent } from './src/services/surfaces/receiveInboundEvent';
import { runHeadlessJobs } from './src/services/writing/runHeadlessJobs';

const platform = createNativePlatform();

function Root({ launchUrl }) {
  useEffect(() => forwardSystemLinks(launchUrl), [launchUrl]);
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerSurfaceHandlers((payload, storageKey) => receiveInboundEvent(platform, payload, storageKey), platform.logError);
registerHeadlessOvernightTask(() => runHeadlessJobs(platform));

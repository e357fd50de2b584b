import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from './src/app';
import { deviceServices } from './src/device/device-services';
import { enableForegroundNotifications } from './src/device/notification-scheduler';

function PhoneApp(): ReactElement {
  return <App services={deviceServices} />;
}

void preventAutoHideAsync();
enableForegroundNotifications();
registerRootComponent(PhoneApp);

import { registerRootComponent } from 'expo';
import { AppRegistry } from 'react-native';

import { App } from '../src/app';
import { suppressClickAfterDrag } from './drag-click';
import { parseParameters } from './parameters';
import { createPreviewServices } from './preview-services';
import { resolveSampleCities } from './samples/sample-cities';
import { SystemUi } from './system-ui/system-ui';

export async function startPreview(): Promise<void> {
  const parameters = parseParameters(window.location.search);
  const services = createPreviewServices(parameters, await resolveSampleCities(parameters));
  suppressClickAfterDrag();
  registerRootComponent(() => <App services={services} />);

  // A second root keeps SystemUi outside the app's providers and above its modals.
  AppRegistry.registerComponent('system-ui', () => SystemUi);
  AppRegistry.runApplication('system-ui', { rootTag: document.getElementById('system-ui') });
}

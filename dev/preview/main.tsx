import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../App';
import { createServices } from '../../src/services/createServices';
import { createPreviewPlatform } from './createPreviewPlatform';
import { createPreviewDriver } from './previewDriver';

const platform = createPreviewPlatform();
window.sheaf = createPreviewDriver(createServices(platform));

// As on a phone, screens that are not showing are detached.
enableScreens();
createRoot(document.getElementById('root') as HTMLElement).render(<App platform={platform} />);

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
// As on a phone, a field that is focused with text in it gets its caret at the end.
document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLInputElement && target.selectionEnd === 0) target.selectionStart = target.value.length;
});
createRoot(document.getElementById('root') as HTMLElement).render(<App platform={platform} />);

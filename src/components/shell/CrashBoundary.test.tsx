import { fireEvent, screen } from '@testing-library/react-native';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { AppText } from '../common';
import { CrashBoundary } from './CrashBoundary';

it('mounts the app again when Restart is pressed after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('render failed');
    return <AppText>Recovered</AppText>;
  }
  renderInWorkspace(
    await openTestWorkspace(),
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );

  isBroken = false;
  fireEvent.press(await screen.findByRole('button', { name: 'Restart' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

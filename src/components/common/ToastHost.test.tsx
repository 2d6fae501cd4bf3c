import { act, screen } from '@testing-library/react-native';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { showUndoToast } from '../../hooks/core/toasts';
import { ToastHost } from './ToastHost';

it('keeps a toast on screen when the host that showed it unmounts', async () => {
  renderInWorkspace(await openTestWorkspace(), <></>);
  screen.rerender(<ToastHost />);
  await act(async () => showUndoToast('Deck renamed', jest.fn()));

  screen.rerender(<></>);

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

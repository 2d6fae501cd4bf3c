import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import type { TransferState } from '../../services/transfer/TransferSession';
import { announceStepEnd } from './transferStatus';

it('announces an import that fails while its screen is closed', async () => {
  const state = createStore<TransferState>(() => ({ kind: 'import', step: { phase: 'running', progress: null } }));
  renderInWorkspace(await openTestWorkspace(), <View />);
  announceStepEnd(state);

  await act(async () => state.setState({ step: { phase: 'failed', message: 'No space', retry: null } }));

  expect(await screen.findByText('Import stopped')).toBeOnTheScreen();
});

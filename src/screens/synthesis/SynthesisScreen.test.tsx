import { fireEvent, screen } from '@testing-library/react-native';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { drainIndexQueue } from '../../../test/support/searchIndex';
import { SynthesisScreen } from './SynthesisScreen';

it('removes a gap as soon as its pages are linked', async () => {
  const workspace = await openTestWorkspace();
  await addPage(workspace, { title: 'Cars' }, ['Sedans and engines at the dealer.']);
  await addPage(workspace, { title: 'Trucks' }, ['Diesel vehicles and vans.']);
  await drainIndexQueue(workspace, 'similarity');
  renderInWorkspace(workspace, <SynthesisScreen />);

  fireEvent.press(await screen.findByText('Link'));

  expect(await screen.findByText('No gaps found')).toBeOnTheScreen();
});

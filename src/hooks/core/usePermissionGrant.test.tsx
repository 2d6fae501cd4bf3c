import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { usePermissionGrant } from './usePermissionGrant';

it('reports only the granted permission on a return to the foreground', async () => {
  const workspace = await openTestWorkspace();
  const grantedNames: string[] = [];
  function GrantListener() {
    usePermissionGrant('camera', () => grantedNames.push('camera'));
    usePermissionGrant('microphone', () => grantedNames.push('microphone'));
    return <Text>Mounted</Text>;
  }
  workspace.platform.permissions.deniedNames.add('camera');
  await workspace.platform.permissions.request('microphone');
  renderInWorkspace(workspace, <GrantListener />);
  await screen.findByText('Mounted');

  await act(async () => workspace.platform.lifecycle.setState({ isForeground: true }));

  expect(grantedNames).toEqual(['microphone']);
});

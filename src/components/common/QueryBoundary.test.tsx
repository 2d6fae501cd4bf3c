import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { QueryBoundary } from './QueryBoundary';

function TwoQueries({ readText }: { readText(): Promise<string> }) {
  const mainQuery = useQuery({ queryKey: ['main'], queryFn: readText });
  const otherQuery = useQuery({ queryKey: ['other'], queryFn: readText });
  return (
    <>
      <Text>other: {otherQuery.data}</Text>
      <QueryBoundary query={mainQuery}>{text => <Text>main: {text}</Text>}</QueryBoundary>
    </>
  );
}

it('also refetches the other failed queries on Try again', async () => {
  const readText = jest.fn().mockRejectedValue(new Error('disk I/O error'));
  renderInWorkspace(await openTestWorkspace(), <TwoQueries readText={readText} />);
  const retryButton = await screen.findByText('Try again');
  readText.mockResolvedValue('loaded');

  fireEvent.press(retryButton);

  expect(await screen.findByText('other: loaded')).toBeOnTheScreen();
});

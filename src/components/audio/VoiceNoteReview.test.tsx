import { fireEvent, screen } from '@testing-library/react-native';
import { recordAndTranscribe } from '../../../test/support/audio';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { readBlockTexts } from '../../../test/support/records';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { UserFacingError } from '../../domain/errors';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { VoiceNoteReview } from './VoiceNoteReview';

it('saves typed notes whose first write failed', async () => {
  const workspace = await openTestWorkspace();
  const { recording } = await recordAndTranscribe(workspace, 'voiceNote');
  renderInWorkspace(workspace, <VoiceNoteReview recording={recording} />);
  jest.spyOn(workspace.store, 'commitAction').mockRejectedValueOnce(new UserFacingError('The disk is full.'));
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Order separators');
  await screen.findByText('The disk is full.');

  fireEvent.press(screen.getByText('Save to Inbox'));
  await screen.findByText('Saved to Inbox');

  expect(await readBlockTexts(workspace, INBOX_PAGE_ID)).toContain('Order separators');
});

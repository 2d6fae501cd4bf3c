import { searchWeb } from '../../src/api/webApi';
import { fetchLinkCard } from '../../src/services/editor/embeds';
import { openEditor } from '../support/editor';
import { addPage } from '../support/records';
import { openDevice, registerTestAccount } from './devices';

it('gives a link card the title of its web page', async () => {
  const workspace = await openDevice(await registerTestAccount());
  const [article] = await searchWeb(workspace.api, 'pumped hydro');
  const url = String(article?.url);
  const { pageId } = await addPage(workspace, {}, [{ type: 'embed', content: { text: '', url } }]);
  const editor = await openEditor(workspace, pageId);

  await fetchLinkCard(editor.session, editor.getBlock(0).id, url);

  expect(editor.getBlock(0).content).toMatchObject({ text: article?.title, url });
});

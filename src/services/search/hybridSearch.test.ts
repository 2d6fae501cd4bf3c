import { enableFakeAi } from '../../../test/support/ai';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import { drainIndexQueue } from '../../../test/support/searchIndex';
import { AiError } from '../../agent/AiError';
import { WORD_VECTOR_MODEL_ID } from '../../domain/vectors/wordVectors';
import { trashPage } from '../pages/trash';
import { findRelatedPages } from './findRelatedPages';
import { getProviderEmbedder } from './ProviderEmbedder';

let workspace: TestWorkspace;
let carPageId: string;

async function findRelatedTitles(query: string, options: { expansions?: string[]; matchedPageIds?: string[] } = {}) {
  return (await findRelatedPages(workspace, { query, matchedPageIds: [], ...options })).map(hit => hit.page.title);
}

beforeEach(async () => {
  workspace = await openTestWorkspace();
  carPageId = (await addPage(workspace, { title: 'Cars' }, ['The dealer sells trucks and sedans.'])).pageId;
  await addPage(workspace, { title: '面包' }, ['先揉面团']);
  await drainIndexQueue(workspace, 'similarity');
});

describe('related pages', () => {
  it('finds notes on cars for "automobile"', async () => {
    expect(await findRelatedTitles('automobile')).toEqual(['Cars']);
  });

  it('finds nothing for an unrelated word', async () => {
    expect(await findRelatedTitles('sonnet')).toEqual([]);
  });

  it('leaves out the keyword matches', async () => {
    expect(await findRelatedTitles('trucks', { matchedPageIds: [carPageId] })).toEqual([]);
  });

  it('offers the pages that resemble the matches of a half-typed word', async () => {
    await addPage(workspace, { title: 'Monday' }, ['A dealership sold us a sedan and two trucks.']);
    await drainIndexQueue(workspace, 'similarity');

    expect(await findRelatedTitles('truc', { matchedPageIds: [carPageId] })).toEqual(['Monday']);
  });

  it('adds the pages that an expansion matches', async () => {
    expect(await findRelatedTitles('dough', { expansions: ['面团'] })).toEqual(['面包']);
  });
});

describe('provider embeddings', () => {
  let ai: Awaited<ReturnType<typeof enableFakeAi>>;
  let embedder: ReturnType<typeof getProviderEmbedder>;

  beforeEach(async () => {
    ai = await enableFakeAi(workspace);
    ai.getEmbedding = text => (/面|Brot/.test(text) ? [1, 0] : [0, 1]);
    embedder = getProviderEmbedder(workspace);
    workspace.platform.network.setState({ isConnected: true });
  });

  it('sends nothing without an opt-in', async () => {
    await embedder.embedPendingPassages();
    await findRelatedTitles('Brot');

    expect(ai.embeddedTexts).toEqual([]);
  });

  describe('after an opt-in', () => {
    beforeEach(() => embedder.setEnabled(true));

    it('searches with the provider’s vectors', async () => {
      await embedder.embedPendingPassages();

      expect(await findRelatedTitles('Brot')).toEqual(['面包']);
    });

    it('sends each passage outside the trash once', async () => {
      await trashPage(workspace, carPageId);
      await embedder.embedPendingPassages();
      await embedder.embedPendingPassages();

      expect(ai.embeddedTexts).toEqual(['先揉面团', '面包']);
    });

    it('sends nothing to another model', async () => {
      ai.embeddingModelId = 'another-model';
      await embedder.embedPendingPassages();

      expect(ai.embeddedTexts).toEqual([]);
    });

    it('reports a refused key', async () => {
      jest.spyOn(ai, 'embedTexts').mockRejectedValue(new AiError('key_refused'));
      await embedder.embedPendingPassages();

      expect(embedder.state.getState().error).toMatchObject({ code: 'key_refused' });
    });

    it('falls back to the bundled vectors when the provider fails', async () => {
      await embedder.embedPendingPassages();
      jest.spyOn(ai, 'embedTexts').mockRejectedValue(new AiError('timeout'));

      expect(await findRelatedTitles('automobile')).toEqual(['Cars']);
    });

    it('deletes the provider’s vectors on opt-out', async () => {
      await embedder.embedPendingPassages();
      await embedder.setEnabled(false);

      const rows = await workspace.database.query('SELECT DISTINCT model_id FROM vectors');
      expect(rows).toEqual([{ model_id: WORD_VECTOR_MODEL_ID }]);
    });
  });
});

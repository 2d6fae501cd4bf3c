import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

/** A string that only the modules of each part contain. Home shows that an evaluated module is detected. */
const sourceMarkers = {
  Home: 'Nothing is due today',
  LangChain: 'lc_serializable',
  MathJax: 'mjx-container',
  compromise: 'PresentTense',
};

type ScriptCoverage = Awaited<ReturnType<Page['coverage']['stopJSCoverage']>>[number];

/** Metro wraps each module in a function, which runs when the module is first required. */
function listEvaluatedParts({ source = '', functions }: ScriptCoverage) {
  const [, ...functionRanges] = functions.map(({ ranges }) => ranges[0]);
  const evaluatedSources = functionRanges
    .filter(({ count }) => count > 0)
    .map(({ startOffset, endOffset }) => source.slice(startOffset, endOffset));
  return Object.entries(sourceMarkers).flatMap(([partName, marker]) => {
    if (!source.includes(marker)) throw new Error(`The bundle lacks marker "${marker}" of ${partName}`);
    return evaluatedSources.some(evaluatedSource => evaluatedSource.includes(marker)) ? partName : [];
  });
}

test.beforeEach(async ({ device, page }) => {
  // With a fixed clock the user is never idle, so background indexing, which is a first use, does not start.
  await page.clock.setFixedTime(Date.now());
  await device.addPage({ title: 'Relativity' }, ['Einstein in Bern', { type: 'math', content: { text: 'E = mc^2' } }]);
});

test('a launch evaluates no module of LangChain, MathJax or the entity extractor', async ({ device, page }) => {
  await page.goto('about:blank');
  await page.coverage.startJSCoverage();

  await device.launch();
  await expect(device.getText('Relativity')).toBeVisible();

  const [bundle] = (await page.coverage.stopJSCoverage()).filter(({ url }) => url.includes('main.bundle'));
  expect(listEvaluatedParts(bundle)).toEqual(['Home']);
});

test('the word vectors load at the first search, not at launch', async ({ device, page }) => {
  await page.goto('about:blank');
  const vectorUrls: string[] = [];
  page.on('request', request => request.url().includes('/vectors/') && vectorUrls.push(request.url()));

  await device.launch();
  await expect(device.getText('Relativity')).toBeVisible();
  expect(vectorUrls).toEqual([]);

  await device.openScreen('Search', { query: 'physics' });
  await expect.poll(() => vectorUrls).toHaveLength(2);
});

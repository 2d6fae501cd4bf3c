import { buildZip, importZip, readTable } from '../../../../test/support/transfer';

const [HOME_ID, TASKS_ID, FIRST_ID, SECOND_ID] = [...'abcd'].map(digit => digit.repeat(32));
const TASKS = `Tasks ${TASKS_ID}`;

it('joins the parts of an export that is a zip of zips', async () => {
  const { pages } = await importZip({
    'Export-Part-1.zip': buildZip({ [`Export/Home ${HOME_ID}.md`]: '# Home: start here' }),
    'Export-Part-2.zip': buildZip({ [`Export/Home ${HOME_ID}/Plan ${FIRST_ID}.md`]: '# Plan' }),
  });

  expect(Object.keys(pages)).toEqual(['', 'Home: start here', 'Home: start here/Plan']);
});

it('reads a database with typed properties from its _all.csv', async () => {
  const { workspace, pages } = await importZip({
    [`${TASKS}.csv`]: 'Name,Done\nWrite,Yes',
    [`${TASKS}_all.csv`]: '\uFEFFName,Done,Due\nWrite,Yes,"March 4, 2027 8:45 AM"\nEdit,No,',
  });

  expect((await readTable(workspace, String(pages.Tasks?.id))).rows).toEqual([
    ['Write', true, '2027-03-04'],
    ['Edit', false, null],
  ]);
});

it.each([TASKS, 'Tasks', 'Tasks bbbb-bbbb'])('joins a row to its page in the directory %s', async directory => {
  const { pages } = await importZip({
    [`${TASKS}.csv`]: 'Name,Done\nWrite,Yes',
    [`${directory}/Write ${FIRST_ID}.md`]: '# Write\n\nDone: Yes\n\nThe body',
  });

  expect(pages['Tasks/Write']?.markdown).toBe('The body');
});

it('tells apart rows that share a title by their values', async () => {
  const { pages } = await importZip({
    [`${TASKS}.csv`]: 'Name,Hours\nCall,2\nCall,5',
    [`${TASKS}/Call ${FIRST_ID}.md`]: '# Call\n\nHours: 5\n\nLong call',
    [`${TASKS}/Call ${SECOND_ID}.md`]: '# Call\n\nHours: 2\n\nShort call',
  });

  const lastRow = pages['Tasks/Call'];
  expect(lastRow?.markdown).toBe('Long call');
});

it('joins a page with a relative date as its title to the row with its values', async () => {
  const { pages } = await importZip({
    [`${TASKS}.csv`]: 'Day,Hours\n"@March 4, 2027",2',
    [`${TASKS}/@Today ${FIRST_ID}.md`]: '# @Today\n\nHours: 2\n\nThe body',
  });

  expect(pages['Tasks/@March 4, 2027']?.markdown).toBe('The body');
});

it('keeps a page that is not a row beside the database', async () => {
  const { pages } = await importZip({
    [`${TASKS}.csv`]: 'Name,Hours\nCall,2',
    [`${TASKS}/Template ${FIRST_ID}.md`]: '# Template',
  });

  expect(Object.keys(pages)).toEqual([
    '',
    'Tasks',
    'Tasks/Call',
    'Tasks (other pages)',
    'Tasks (other pages)/Template',
  ]);
});

it('links a relation in the row’s page and keeps its title in the cell', async () => {
  const { workspace, pages } = await importZip({
    [`Home ${HOME_ID}.md`]: '# Home',
    [`${TASKS}.csv`]: `Name,Project\nCall,Home (Home%20${HOME_ID}.md)`,
    [`${TASKS}/Call ${FIRST_ID}.md`]: `# Call\n\nProject: Home (../Home%20${HOME_ID}.md)`,
  });

  expect(pages['Tasks/Call']).toMatchObject({ markdown: 'Project: [[Home]]', linkedIds: [pages.Home?.id] });
  expect((await readTable(workspace, String(pages.Tasks?.id))).rows).toEqual([['Call', 'Home']]);
});

it.each([`Tasks%20${TASKS_ID}.csv`, `https://www.notion.so/Tasks-${TASKS_ID}?pvs=21`])(
  'binds a link to %s',
  async url => {
    const { pages } = await importZip({
      [`Home ${HOME_ID}.md`]: `# Home\n\n[Tasks](${url})`,
      [`${TASKS}_all.csv`]: 'Name\nCall',
    });

    expect(pages.Home?.linkedIds).toEqual([pages.Tasks?.id]);
  },
);

it('turns an aside into a callout', async () => {
  const { pages } = await importZip({ [`Home ${HOME_ID}.md`]: '# Home\n\n<aside>\n💡\n\nRemember this\n\n</aside>' });

  expect(pages['']?.blocks).toMatchObject([{ type: 'callout', content: { text: '💡 Remember this' } }]);
});

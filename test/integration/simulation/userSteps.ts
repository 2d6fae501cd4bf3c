import { createRecord, deleteRecord, updateRecord, upsertRecord } from '../../../src/domain/records/recordChanges';
import { deriveId } from '../../../src/domain/records/recordIds';
import { captureToInbox } from '../../../src/services/pages/captureToInbox';
import { createPage } from '../../../src/services/pages/createPage';
import { movePage } from '../../../src/services/pages/movePage';
import { setTodoChecked } from '../../../src/services/pages/todos';
import { restorePage, trashPage } from '../../../src/services/pages/trash';
import { updatePage } from '../../../src/services/pages/updatePage';
import type { Random } from '../../support/createRandom';
import { editBlockText } from '../../support/records';
import type { SimulatedDevice } from './SimulatedDevice';
import type { TextLedger } from './TextLedger';

/** Returns the operations that a user could perform on what `device` currently shows. */
export async function listUserSteps(device: SimulatedDevice, random: Random, ledger: TextLedger) {
  const { workspace } = device;
  const commitChange = change => workspace.store.commitAction('simulation.change', [change]);
  const page = random.pickItem(await device.listRecords('page'));
  const otherPage = random.pickItem(await device.listRecords('page'));
  const block = random.pickItem((await device.listRecords('block')).filter(record => record.deletedAt === null));
  const property = random.pickItem(await device.listRecords('property'));
  const number = random.getInteger(1000);

  async function saveNewText(save: (text: string) => Promise<void>) {
    const text = ledger.createText();
    await save(text);
    ledger.markSaved(text);
  }

  function editBlock() {
    ledger.releaseText(block.content.text);
    return saveNewText(text => editBlockText(workspace, block.id, text));
  }

  const pageSteps = page && {
    createSubPage: () => createPage(workspace, { parentId: page.id }),
    renamePage: () => updatePage(workspace, page.id, { title: `Title ${number}` }),
    movePage: () => movePage(workspace, page.id, otherPage.id),
    toggleTrash: () => (page.deletedAt ? restorePage : trashPage)(workspace, page.id),
    addBlock: () =>
      saveNewText(text =>
        commitChange(createRecord('block', { pageId: page.id, order: number, type: 'todo', content: { text } })),
      ),
    addProperty: () => commitChange(createRecord('property', { databaseId: page.id, name: 'Count', type: 'number' })),
  };
  const blockSteps = block && {
    editBlock,
    async typeInBlock() {
      ledger.releaseText(block.content.text);
      await editBlockText(workspace, block.id, 'partial');
      await editBlock();
    },
    tickBlock: () => setTodoChecked(workspace, block.id, !block.checked),
    reorderBlock: () => commitChange(updateRecord('block', block.id, { order: number })),
    deleteBlock() {
      ledger.releaseText(block.content.text);
      return commitChange(deleteRecord('block', block.id));
    },
  };
  const databaseSteps = page &&
    property && {
      changePropertyType: () =>
        commitChange(updateRecord('property', property.id, { type: random.pickItem(['text', 'number']) })),
      setCell() {
        const emptyCell = { rowPageId: page.id, propertyId: property.id, value: null };
        return commitChange(upsertRecord('rowValue', deriveId(page.id, property.id), emptyCell, { value: number }));
      },
    };

  return Object.entries({
    createPage: () => createPage(workspace),
    capture: () => saveNewText(text => captureToInbox(workspace, text)),
    ...pageSteps,
    ...blockSteps,
    ...databaseSteps,
  });
}

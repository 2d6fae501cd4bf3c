/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDatabase, readColumnTexts } from '../../../test/support/databases';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { buildRecord } from '../../../test/support/records';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { runInTimeZone, testTimeZones } from '../../../test/support/timeZones';
import { UserFacingError } from '../../domain/errors';
import { setCellValue } from '../../services/databases/rows';
import { DatabaseScreen } from './DatabaseScreen';

async function renderDatabase() {
  const workspace = await openTestWorkspace();
  jest.spyOn(workspace.platform, 'getTime').mockReturnValue(new Date(2027, 0, 31, 23, 30).getTime());
  const { databaseId, rowIds, getProperty } = await addDatabase(workspace, { Pages: 'number', Due: 'date' }, [
    ['Survey', '48', '2027-01-01'],
  ]);
  renderInWorkspace(workspace, <DatabaseScreen page={buildRecord('page', { id: databaseId, isDatabase: true })} />);

  async function readPageCounts() {
    await act(() => workspace.store.flush());
    return readColumnTexts(workspace, databaseId, 'Pages');
  }
  return { workspace, rowIds, getProperty, readPageCounts };
}

async function typePageCount(text: string) {
  fireEvent.press(await screen.findByLabelText('Pages of Survey: 48'));
  fireEvent.changeText(screen.getByLabelText('Pages of Survey'), text);
}

it('saves a number that is being typed when the app is backgrounded', async () => {
  const { workspace, readPageCounts } = await renderDatabase();
  await typePageCount('52');

  act(() => workspace.platform.lifecycle.setState({ isForeground: false }));

  expect(await readPageCounts()).toEqual(['52']);
});

it('keeps the stored number and offers the text again when it is not a number', async () => {
  const { readPageCounts } = await renderDatabase();
  await typePageCount('12 apples');

  fireEvent(screen.getByLabelText('Pages of Survey'), 'blur');
  fireEvent.press(await screen.findByLabelText('Pages of Survey: 12 apples, Not saved'));

  expect(screen.getByLabelText('Pages of Survey')).toHaveDisplayValue('12 apples');
  expect(await readPageCounts()).toEqual(['48']);
});

it('keeps a typed number after a failed save, and saves it on the next edit', async () => {
  const { workspace, readPageCounts } = await renderDatabase();
  jest.spyOn(workspace.store, 'commitAction').mockRejectedValueOnce(new UserFacingError('The disk is full.'));
  await typePageCount('52');
  fireEvent(screen.getByLabelText('Pages of Survey'), 'blur');

  fireEvent.press(await screen.findByLabelText('Pages of Survey: 52, Not saved'));
  fireEvent(screen.getByLabelText('Pages of Survey'), 'blur');

  expect(await readPageCounts()).toEqual(['52']);
});

it('shows text that an offline device wrote before the property became a number', async () => {
  const { workspace, rowIds, getProperty } = await renderDatabase();

  await act(() => setCellValue(workspace, rowIds[0], { ...getProperty('Pages'), type: 'text' }, 'about fifty'));

  expect(await screen.findByLabelText('Pages of Survey: about fifty, Doesn’t fit')).toBeOnTheScreen();
});

describe.each(testTimeZones)('in $label', timeZone => {
  runInTimeZone(timeZone);

  it('shows a row on the calendar day of its date', async () => {
    await renderDatabase();
    fireEvent.press(await screen.findByLabelText('Calendar'));

    fireEvent.press(await screen.findByLabelText('Friday, 1 January 2027, 1 row'));

    expect(await screen.findByText('Survey')).toBeOnTheScreen();
  });
});

import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { FileTooLargeError } from '../../../domain/media/fileSizes';
import { systemPickers } from './systemPickers';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { pdf: 'application/pdf' },
  pick: jest.fn(async () => [{ uri: 'content://1', name: 'Q1 报告.pdf', type: 'application/pdf', size: 2048 }]),
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///cache/Q1%20%E6%8A%A5%E5%91%8A.pdf' }]),
}));

beforeEach(() => jest.clearAllMocks());

it('decodes the copy’s URI into a path', async () => {
  expect(await systemPickers.pickDocuments({ types: ['pdf'] })).toMatchObject([{ path: '/cache/Q1 报告.pdf' }]);
});

it('refuses a file over the limit before copying it', async () => {
  await expect(systemPickers.pickDocuments({ types: ['pdf'], maxBytes: 1024 })).rejects.toThrow(FileTooLargeError);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('returns no files when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await systemPickers.pickDocuments({ types: ['pdf'] })).toEqual([]);
});

import { assertFileSize } from '../../../src/domain/media/fileSizes';
import type { DocumentPickerOptions, DocumentType, FilePickers, PickedFile } from '../../../src/platform/files';
import type { BlobFileStore } from '../../../test/fakes/media/createBlobFileStore';
import { storePickedBlob } from '../../../test/fakes/media/storePickedBlob';

const acceptedTypes: Record<DocumentType, string> = {
  image: 'image/*',
  audio: 'audio/*',
  video: 'video/*',
  pdf: '.pdf',
  text: 'text/*,.md,.markdown,.csv,.tsv',
  zip: '.zip',
  json: '.json',
  any: '*/*',
};

function openFileChooser({ types, allowsMultiple = false }: DocumentPickerOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    multiple: allowsMultiple,
    accept: types.map(type => acceptedTypes[type]).join(','),
  });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

/** The browser's file chooser stands in for all three pickers. */
export function createPreviewPickers(files: BlobFileStore): FilePickers {
  async function pickDocuments(options: DocumentPickerOptions): Promise<PickedFile[]> {
    const chosenFiles = await openFileChooser(options);
    for (const { size } of chosenFiles) assertFileSize(size, options.maxBytes);
    return Promise.all(chosenFiles.map(file => storePickedBlob(files, file.name, file)));
  }

  return {
    pickDocuments,
    pickFromLibrary: ({ kind, allowsMultiple }) => pickDocuments({ types: [kind], allowsMultiple }),
    captureWithCamera: ({ kind }) => pickDocuments({ types: [kind] }),
  };
}

import { openPage, openScreen } from '../../navigation/navigator';
import { findRecord } from '../../storage/replica/recordQueries';
import { useRunOperation } from '../core/useRunOperation';

interface PassageLocation {
  pageId: string;
  blockId: string | null;
  pdfPageNumber: number | null;
}

/** Returns a function that opens text from a PDF in the reader at its page number, and any other text at its block. */
export function useOpenPassage(): (location: PassageLocation) => void {
  const runOperation = useRunOperation();
  return ({ pageId, blockId, pdfPageNumber }) => {
    if (blockId === null || pdfPageNumber === null) return openPage(pageId, blockId ?? undefined);
    runOperation(async ({ database }) => {
      const block = await findRecord(database, 'block', blockId);
      if (block?.mediaId && block.deletedAt === null) {
        openScreen('PdfReader', { mediaId: block.mediaId, pageId: block.pageId, pageNumber: pdfPageNumber });
      } else {
        openPage(pageId, blockId);
      }
    });
  };
}

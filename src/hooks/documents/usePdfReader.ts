import { useEffect, useState } from 'react';
import { useColors } from '../../context/ThemeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Highlight } from '../../domain/records/recordTypes';
import type { LocalFile } from '../../platform/files';
import { PdfReader } from '../../services/documents/PdfReader';
import { useObservable } from '../core/useObservable';
import { usePdfIndexing } from './usePdfPreview';

/** Opens `file`, and keeps the engine's highlights and background up to date. */
export function usePdfReader(
  mediaId: string,
  file: LocalFile,
  highlights: Highlight[],
  initialPageNumber?: number,
): PdfReader {
  const workspace = useWorkspace();
  const [reader] = useState(() => new PdfReader(workspace, mediaId, file, initialPageNumber));
  const isOpened = useObservable(reader.state, state => state.status === 'opened');
  const backgroundColor = useColors().surfaceMuted;

  usePdfIndexing(isOpened ? file.path : undefined);
  useEffect(() => void reader.open(), [reader]);
  useEffect(() => {
    if (isOpened) reader.runCommand(engine => engine.call('setHighlights', highlights));
  }, [reader, isOpened, highlights]);
  useEffect(() => {
    if (isOpened) reader.runCommand(engine => engine.call('setBackgroundColor', backgroundColor));
  }, [reader, isOpened, backgroundColor]);

  return reader;
}

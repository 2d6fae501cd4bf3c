import type { ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getPdfIndexer } from '../../services/documents/PdfIndexer';
import { EngineHost } from './EngineHost';

/** Mounted beside the main navigator, so that PDFs are indexed on any screen. It has a WebView only meanwhile. */
export function PdfIndexerHost(): ReactElement {
  return <EngineHost engine={getPdfIndexer(useWorkspace()).engine} label="PDF indexing" isHidden />;
}

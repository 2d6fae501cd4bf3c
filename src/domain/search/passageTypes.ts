import type { BlockLink } from '../blocks/blockText';
import type { BlockType } from '../records/recordTypes';

export type PassageKind = 'title' | 'text' | 'todo' | 'pdf';

/** One piece of a page's text: its title, its tags, a block, a footnote, a cell, a transcript or a highlight. */
export interface TextSource {
  kind: PassageKind;
  /**
   * For a block type, `content` is the block's JSON. For `tags`, it is a JSON array. For `pdfPage`, it is empty, so
   * that an edit beside a long PDF does not read the PDF's text again.
   */
  format: BlockType | 'plain' | 'tags' | 'pdfPage';
  content: string;
  /** Changes whenever `content` does. */
  version: string;
  /** The block that a search result opens. */
  blockId: string | null;
  position: number | null;
  pdfPageNumber: number | null;
}

/** The offset in a passage's text at which a source starts, and that source's block. */
export type PassageAnchor = [offset: number, blockId: string | null];

/** A run of consecutive sources: the unit of embedding, extraction and retrieval. */
export interface Passage {
  id: number;
  pageId: string;
  kind: PassageKind;
  text: string;
  anchors: PassageAnchor[];
  pdfPageNumber: number | null;
}

export interface PassageDraft extends Omit<Passage, 'id' | 'pageId'> {
  sourceKey: string;
  position: number | null;
  links: (BlockLink & { blockId: string | null })[];
  tags: string[];
}

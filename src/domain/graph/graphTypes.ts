import type { Page } from '../records/recordTypes';

export type LinkKind = 'wiki' | 'semantic';

export interface GraphEdge {
  fromPageId: string;
  toPageId: string;
  kind: LinkKind;
  /** From 0 to 1: the pages' cosine similarity, or 1 for a wiki link. */
  weight: number;
}

export interface GraphNode extends Pick<Page, 'id' | 'title' | 'icon' | 'isDatabase'> {
  /** The number of pages that it has a wiki link with, in either direction, whether or not they are shown. */
  linkCount: number;
  /** The number of similar pages that it has no wiki link with. */
  similarCount: number;
}

export interface Graph {
  nodes: GraphNode[];
  /** At most one for each pair of nodes. */
  edges: GraphEdge[];
  /** The number of pages that pass the filters, shown or not. */
  totalPageCount: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Positions by page id. */
export type NodePositions = ReadonlyMap<string, Point>;

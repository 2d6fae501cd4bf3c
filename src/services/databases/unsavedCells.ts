import { omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { CellValue } from '../../domain/databases/databaseTypes';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';

/** Typed values that were invalid or failed to save, by `getCellKey`. They outlive the screen, but not the app. */
export const getUnsavedCells = defineWorkspaceService(() => createStore<Record<string, CellValue>>(() => ({})));

export function getCellKey(rowId: string, propertyId: string): string {
  return `${rowId}/${propertyId}`;
}

export function clearUnsavedCell(workspace: Workspace, cellKey: string): void {
  getUnsavedCells(workspace).setState(cells => (cellKey in cells ? omit(cells, [cellKey]) : cells), true);
}

import { createRecord, deleteRecord, type RecordChange } from '../records/recordChanges';
import type { OutlineEdit } from '../records/recordTypes';
import type { OutlineChapter } from './outline';

// The outline syncs as one field, so the later of two concurrent saves overwrites the other. Each typed chapter is
// therefore also an `outlineEdit` record, which is deleted only by a user who had that text on screen.

function getEditedChapter({ chapterId, title, plan }: OutlineEdit): OutlineChapter {
  return { id: chapterId, title, plan };
}

function includesChapter(chapters: readonly OutlineChapter[], { id, title, plan }: OutlineChapter): boolean {
  return chapters.some(chapter => chapter.id === id && chapter.title === title && chapter.plan === plan);
}

/** Returns the `edits` whose text is not in the outline `chapters`. */
export function listConflictingEdits(
  edits: readonly OutlineEdit[],
  chapters: readonly OutlineChapter[],
): OutlineEdit[] {
  return edits.filter(edit => !includesChapter(chapters, getEditedChapter(edit)));
}

interface OutlineChange {
  /** The project's live edits. */
  edits: readonly OutlineEdit[];
  /** The outline that the user saw. */
  baseChapters: readonly OutlineChapter[];
  chapters: readonly OutlineChapter[];
}

/** Deletes the edits that the user saw and replaced. */
export function buildEditDeletions({ edits, baseChapters, chapters }: OutlineChange): RecordChange[] {
  return listConflictingEdits(edits, chapters)
    .filter(edit => includesChapter(baseChapters, getEditedChapter(edit)))
    .map(({ id }) => deleteRecord('outlineEdit', id));
}

/** Creates an edit for each chapter that the user added or changed. */
export function buildEditCreations(pageId: string, { edits, baseChapters, chapters }: OutlineChange): RecordChange[] {
  const knownChapters = [...baseChapters, ...edits.map(getEditedChapter)];
  return chapters
    .filter(chapter => !includesChapter(knownChapters, chapter))
    .map(({ id, title, plan }) => createRecord('outlineEdit', { pageId, chapterId: id, title, plan }));
}

/** Returns `chapters` with the text of `edit`. A chapter that the outline lacks goes last. */
export function applyOutlineEdit(chapters: readonly OutlineChapter[], edit: OutlineEdit): OutlineChapter[] {
  const editedChapter = getEditedChapter(edit);
  return chapters.some(({ id }) => id === edit.chapterId)
    ? chapters.map(chapter => (chapter.id === edit.chapterId ? editedChapter : chapter))
    : [...chapters, editedChapter];
}

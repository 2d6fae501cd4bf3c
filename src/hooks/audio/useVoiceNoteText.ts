import { useMutation } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Recording } from '../../domain/records/recordTypes';
import { tidyDictation } from '../../services/audio/tidyDictation';
import { editVoiceNote } from '../../services/audio/voiceNotes';
import { useRunOperation } from '../core/useRunOperation';

type TextFields = Pick<Recording, 'transcript' | 'notes'>;

export interface VoiceNoteText extends TextFields {
  isTidying: boolean;
  tidyError: Error | null;
  canUndoTidy: boolean;
  editText(fields: Partial<TextFields>): void;
  /** Commits every edit, including one whose earlier commit failed. */
  saveEdits(): Promise<void>;
  tidyTranscript(): void;
  undoTidy(): void;
}

const COMMIT_DELAY_MS = 300;

export function useVoiceNoteText(recording: Recording): VoiceNoteText {
  const { id } = recording;
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const [edits, setEdits] = useState<Partial<TextFields>>({});
  const { transcript, notes } = { ...recording, ...edits };

  const commitEdits = useMemo(() => {
    const commitFields = (fields: Partial<TextFields>): void =>
      runOperation(() => editVoiceNote(workspace, id, fields));
    return debounce(commitFields, COMMIT_DELAY_MS);
  }, [id, runOperation, workspace]);

  useEffect(() => {
    const unsubscribe = workspace.platform.lifecycle.subscribe(commitEdits.flush);
    return () => {
      unsubscribe();
      commitEdits.flush();
    };
  }, [commitEdits, workspace]);

  function editText(fields: Partial<TextFields>): void {
    setEdits({ ...edits, ...fields });
    commitEdits({ ...edits, ...fields });
  }

  const tidying = useMutation({ mutationFn: (text: string) => tidyDictation(workspace, text) });
  return {
    transcript,
    notes,
    isTidying: tidying.isPending,
    tidyError: tidying.error,
    // After a further edit, undoing would discard what the user typed.
    canUndoTidy: tidying.data === transcript,
    editText,
    async saveEdits() {
      commitEdits.cancel();
      if (Object.keys(edits).length > 0) await editVoiceNote(workspace, id, edits);
    },
    tidyTranscript: () => tidying.mutate(transcript, { onSuccess: text => editText({ transcript: text }) }),
    undoTidy() {
      editText({ transcript: tidying.variables ?? transcript });
      tidying.reset();
    },
  };
}

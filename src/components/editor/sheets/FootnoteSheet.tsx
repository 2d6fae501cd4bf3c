import type { ReactElement } from 'react';
import type { Editor } from '../../../context/EditorContext';
import type { FootnoteBody } from '../../../domain/blocks/blockDrafts';
import { footnoteFormSchema } from '../../../domain/editor/editorFields';
import { UserFacingError } from '../../../domain/errors';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { useServerForm } from '../../../hooks/core/useServerForm';
import { updateFootnote } from '../../../services/editor/footnotes';
import { addFootnotes, removeFootnote } from '../../../services/editor/inlineCommands';
import { findRecord } from '../../../storage/replica/recordQueries';
import { Banner, Button, ButtonRow, FormTextField, Sheet, urlFieldProps, useSheet } from '../../common';

interface FootnoteSheetProps {
  footnote?: FootnoteBody;
  onSave(body: FootnoteBody): Promise<void>;
  onRemove?(): void;
  onClose(): void;
}

function FootnoteSheet({ footnote, onSave, onRemove, onClose }: FootnoteSheetProps): ReactElement {
  const runOperation = useRunOperation();
  const form = useServerForm({
    schema: footnoteFormSchema,
    defaultValues: { text: footnote?.text ?? '', sourceUrl: footnote?.sourceUrl ?? '' },
    async onSubmit({ text, sourceUrl }) {
      await onSave({ text, sourceUrl: sourceUrl || null });
      sheet.close();
    },
  });
  const { isDirty, isSubmitSuccessful } = form.formState;

  // Swiping the sheet away keeps a valid note.
  const sheet = useSheet(() => {
    const { data } = footnoteFormSchema.safeParse(form.getValues());
    if (data && isDirty && !isSubmitSuccessful && !form.isSubmitting) {
      runOperation(() => onSave({ text: data.text, sourceUrl: data.sourceUrl || null }));
    }
    onClose();
  });

  const footer = (
    <ButtonRow>
      {onRemove && <Button label="Remove" variant="destructive" onPress={() => sheet.close(onRemove)} />}
      <Button label="Save" isLoading={form.isSubmitting || isSubmitSuccessful} onPress={form.submit} />
    </ButtonRow>
  );
  return (
    <Sheet sheet={sheet} title={footnote ? 'Footnote' : 'Add a footnote'} footer={footer}>
      <FormTextField control={form.control} name="text" label="Note" multiline autoFocus={!footnote} />
      <FormTextField control={form.control} name="sourceUrl" label="Source (optional)" {...urlFieldProps} />
      {form.formErrorMessage ? <Banner tone="rose" message={form.formErrorMessage} /> : null}
    </Sheet>
  );
}

export function openNewFootnote({ session, openSheet }: Editor): void {
  const { caret } = session.state.getState();
  if (caret)
    openSheet(onClose => (
      <FootnoteSheet onSave={async body => addFootnotes(session, caret, [body])} onClose={onClose} />
    ));
}

export function openFootnote({ isReadOnly, runCommand, openSheet }: Editor, footnoteId: string): void {
  if (isReadOnly) return;
  runCommand(async session => {
    await session.document.autosave.flush();
    const footnote = await findRecord(session.workspace.database, 'footnote', footnoteId);
    if (!footnote) throw new UserFacingError('This footnote hasn’t reached this device yet.');
    openSheet(onClose => (
      <FootnoteSheet
        footnote={footnote}
        onSave={body => updateFootnote(session.workspace, footnoteId, body)}
        onRemove={() => removeFootnote(session, footnoteId)}
        onClose={onClose}
      />
    ));
  });
}

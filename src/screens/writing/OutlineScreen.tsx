import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  DiscardGuard,
  FormError,
  FormTextField,
  IconButton,
  Screen,
} from '../../components/common';
import { MoveButtons } from '../../components/databases/MoveButtons';
import { ProjectBoundary } from '../../components/writing/ProjectBoundary';
import { spacing } from '../../constants/theme';
import { useWorkspace } from '../../context/WorkspaceContext';
import { createId } from '../../domain/records/recordIds';
import { MAX_CHAPTER_COUNT, outlineFieldsSchema, type OutlineChapter } from '../../domain/writing/outline';
import { isOutlineApproved, type Project } from '../../domain/writing/project';
import { showUndoToast } from '../../hooks/core/toasts';
import { useFormRecovery } from '../../hooks/core/useFormRecovery';
import { useServerForm } from '../../hooks/core/useServerForm';
import { goBack } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { saveOutline } from '../../services/writing/outlineCommands';

function createEmptyChapter(): OutlineChapter {
  return { id: createId(), title: '', plan: '' };
}

function OutlineForm({ project }: { project: Project }): ReactElement {
  const workspace = useWorkspace();
  const form = useServerForm({
    schema: outlineFieldsSchema,
    defaultValues: {
      baseChapters: project.chapters,
      chapters: project.chapters.length > 0 ? project.chapters : [createEmptyChapter()],
    },
    onSubmit: ({ chapters, baseChapters }) => saveOutline(workspace, project.id, chapters, baseChapters).then(goBack),
  });
  const { control } = form;
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'chapters' });
  useFormRecovery(`outline:${project.id}`, form);

  function removeChapter(index: number): void {
    const chapter = form.getValues(`chapters.${index}`);
    remove(index);
    const message = project.chapterPageIds.includes(chapter.id) ? 'Removed. Its page stays.' : 'Chapter removed';
    showUndoToast(message, () => insert(index, chapter, { shouldFocus: false }));
  }

  return (
    <Screen
      title="Outline"
      subtitle={project.title}
      footer={
        <>
          <FormError message={form.formErrorMessage} />
          <Button
            label={isOutlineApproved(project) ? 'Save and approve' : 'Save outline'}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {fields.map(({ id }, index) => {
        const name = `chapter ${index + 1}`;
        return (
          <Card key={id}>
            <View style={styles.header}>
              <AppText role="heading" variant="rowTitle" style={styles.heading}>
                Chapter {index + 1}
              </AppText>
              <MoveButtons
                itemName={name}
                index={index}
                itemCount={fields.length}
                onMove={target => move(index, target)}
              />
              <IconButton
                icon="trash-can-outline"
                size={20}
                color="textSecondary"
                label={`Remove ${name}`}
                disabled={fields.length === 1}
                onPress={() => removeChapter(index)}
              />
            </View>
            <FormTextField
              control={control}
              name={`chapters.${index}.title`}
              label="Title"
              aria-label={`Title of ${name}`}
            />
            <FormTextField
              multiline
              control={control}
              name={`chapters.${index}.plan`}
              label="Plan"
              aria-label={`Plan of ${name}`}
              placeholder="What this chapter covers"
              style={styles.plan}
            />
          </Card>
        );
      })}
      <Button
        variant="secondary"
        icon="plus"
        label={fields.length < MAX_CHAPTER_COUNT ? 'Add a chapter' : `Up to ${MAX_CHAPTER_COUNT} chapters`}
        disabled={fields.length >= MAX_CHAPTER_COUNT}
        onPress={() => append(createEmptyChapter(), { focusName: `chapters.${fields.length}.title` })}
      />
      <DiscardGuard hasChanges={form.formState.isDirty && !form.isSubmitting} />
    </Screen>
  );
}

export function OutlineScreen({ route }: RouteProps<'WritingOutline'>): ReactElement {
  return (
    <ProjectBoundary projectId={route.params.projectId}>
      {({ project }) => <OutlineForm project={project} />}
    </ProjectBoundary>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm, marginRight: -spacing.sm },
  heading: { flex: 1, paddingLeft: spacing.xs },
  plan: { minHeight: 88 },
});

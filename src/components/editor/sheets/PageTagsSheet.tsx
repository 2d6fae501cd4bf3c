import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { parseTag } from '../../../domain/editor/editorFields';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { useMatchingTags } from '../../../hooks/editor/useMatchingTags';
import { usePage } from '../../../hooks/pages/usePageQueries';
import { updatePage } from '../../../services/pages/updatePage';
import { Button, Chip, ChipRow, GroupLabel, Sheet, TextField, useSheet } from '../../common';

const MAX_TAG_LENGTH = 100;

export function PageTagsSheet({ pageId, onClose }: { pageId: string; onClose(): void }): ReactElement {
  const sheet = useSheet(onClose);
  const runOperation = useRunOperation();
  const tags = usePage(pageId).data?.tags ?? [];
  const [text, setText] = useState('');
  const typedTag = parseTag(text);
  const isInvalid = typedTag === null && /[^\s#/]/.test(text);
  const isOnPage = (tag: string): boolean => tags.some(pageTag => pageTag.toLowerCase() === tag.toLowerCase());
  const suggestedTags = useMatchingTags(typedTag ?? '').filter(tag => !isOnPage(tag));

  function saveTags(newTags: string[]): void {
    runOperation(workspace => updatePage(workspace, pageId, { tags: newTags }));
  }

  function addTag(tag: string | null): void {
    if (tag === null) return;
    if (!isOnPage(tag)) saveTags([...tags, tag]);
    setText('');
  }

  const footer = typedTag ? (
    <Button label={`Add #${typedTag}`} onPress={() => addTag(typedTag)} />
  ) : (
    <Button label="Done" onPress={sheet.close} />
  );
  return (
    <Sheet sheet={sheet} title="Tags" hasUnsavedText={text !== ''} footer={footer}>
      <TextField
        label="New tag"
        hint="A slash nests tags, as in work/reports."
        errorMessage={isInvalid ? 'A tag needs a letter, and can also have numbers, dashes and slashes.' : undefined}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_TAG_LENGTH}
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => addTag(typedTag)}
      />
      {tags.length > 0 && (
        <View>
          <GroupLabel>On this page</GroupLabel>
          <ChipRow wraps>
            {tags.map(tag => (
              <Chip
                key={tag}
                label={`#${tag}`}
                isSelected
                trailingIcon="close"
                onPress={() => saveTags(tags.filter(pageTag => pageTag !== tag))}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {suggestedTags.length > 0 && (
        <View>
          <GroupLabel>Your other tags</GroupLabel>
          <ChipRow wraps>
            {suggestedTags.map(tag => (
              <Chip key={tag} label={`#${tag}`} onPress={() => addTag(tag)} />
            ))}
          </ChipRow>
        </View>
      )}
    </Sheet>
  );
}

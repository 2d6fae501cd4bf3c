import { useState, type ReactElement } from 'react';
import type { ChatSettings } from '../../domain/chat/chatMessages';
import { useChatLabels } from '../../hooks/chat/useChatLabels';
import { useTags } from '../../hooks/search/useIndexQueries';
import { Chip, MenuSheet } from '../common';
import { PagePickerSheet } from '../pages/PagePickerSheet';
import { RolePickerSheet } from '../roles/RolePickerSheet';
import { TagPickerSheet } from '../search/TagPickerSheet';

interface ChatSettingsChipsProps {
  settings: ChatSettings;
  onChange(changes: Partial<ChatSettings>): void;
}

interface ScopeSheetProps extends ChatSettingsChipsProps {
  onChooseKind(kind: 'page' | 'tag'): void;
  onClose(): void;
}

function ScopeSheet({ settings, onChange, onChooseKind, onClose }: ScopeSheetProps): ReactElement {
  const { scopePageId, scopeTag } = settings;
  return (
    <MenuSheet
      title="Answer from"
      items={[
        {
          icon: 'notebook-outline',
          title: 'All pages',
          isChecked: scopePageId === null && scopeTag === null,
          onPress: () => onChange({ scopePageId: null, scopeTag: null }),
        },
        {
          icon: 'file-document-outline',
          title: 'One page',
          subtitle: 'With its sub-pages',
          isChecked: scopePageId !== null,
          onPress: () => onChooseKind('page'),
        },
        {
          icon: 'pound',
          title: 'One tag',
          subtitle: 'With its nested tags',
          isChecked: scopeTag !== null,
          onPress: () => onChooseKind('tag'),
        },
      ]}
      onClose={onClose}
    />
  );
}

/** The chips that choose a chat's scope and role. */
export function ChatSettingsChips({ settings, onChange }: ChatSettingsChipsProps): ReactElement {
  const { roleLabel, scopeLabel } = useChatLabels(settings);
  const { data: tags = [] } = useTags();
  const [openSheet, setOpenSheet] = useState<'role' | 'scope' | 'page' | 'tag' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Chip
        icon="filter-variant"
        trailingIcon="chevron-down"
        label={scopeLabel}
        accessibilityLabel={`Scope: ${scopeLabel}`}
        onPress={() => setOpenSheet('scope')}
      />
      <Chip
        icon="drama-masks"
        trailingIcon="chevron-down"
        label={roleLabel ?? 'No role'}
        accessibilityLabel={`Role: ${roleLabel ?? 'No role'}`}
        onPress={() => setOpenSheet('role')}
      />
      {openSheet === 'role' && (
        <RolePickerSheet roleId={settings.roleId} onSelect={roleId => onChange({ roleId })} onClose={closeSheet} />
      )}
      {openSheet === 'scope' && (
        <ScopeSheet settings={settings} onChange={onChange} onChooseKind={setOpenSheet} onClose={closeSheet} />
      )}
      {openSheet === 'tag' && (
        <TagPickerSheet
          tags={tags}
          selectedTag={settings.scopeTag}
          onSelect={scopeTag => onChange({ scopePageId: null, scopeTag })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'page' && (
        <PagePickerSheet
          title="Answer from a page"
          onSelect={({ id }) => onChange({ scopePageId: id, scopeTag: null })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

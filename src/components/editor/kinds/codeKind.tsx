import type { ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { readString } from '../../../domain/blocks/blockContent';
import { codeLanguageLabels } from '../../../domain/blocks/highlightCode';
import { updateBlockContent } from '../../../services/editor/blockCommands';
import { MenuSheet } from '../../common';
import { CodeHeader } from '../../markdown/CodeHeader';
import type { BlockKind, BlockViewProps } from './BlockKind';

function EditableCodeHeader({ block }: BlockViewProps): ReactElement {
  const { session, isReadOnly, openSheet } = useEditor();

  function openLanguageSheet(): void {
    const items = [...codeLanguageLabels].map(([language, title]) => ({
      title,
      isChecked: language === readString(block.content, 'language'),
      onPress: () => updateBlockContent(session, block.id, { language }),
    }));
    openSheet(onClose => <MenuSheet title="Language" items={items} onClose={onClose} />);
  }

  return <CodeHeader block={block} onPressLanguage={isReadOnly ? undefined : openLanguageSheet} />;
}

export const codeKind: BlockKind = {
  label: 'Code',
  icon: 'code-tags',
  group: 'Research',
  keywords: 'snippet program',
  createContent: () => ({ text: '', language: '' }),
  Header: EditableCodeHeader,
};

import type { ReactElement } from 'react';
import type { ColorName } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { IconButton, MenuSheet } from '../../common';
import { editorTools, type EditorTool } from './editorTools';

interface ToolbarButtonProps {
  tool: EditorTool;
  color?: ColorName;
  disabled?: boolean;
}

export function ToolbarButton({ tool, color = 'textSecondary', disabled }: ToolbarButtonProps): ReactElement {
  const editor = useEditor();
  return (
    <IconButton
      icon={tool.icon}
      label={tool.title}
      color={color}
      disabled={disabled}
      onPress={() => editor.runCommand(() => tool.run(editor))}
    />
  );
}

/** Returns a tool that opens a menu of those `tools` that can run. */
export function defineMenuTool(title: string, tools: readonly EditorTool[]): EditorTool {
  return {
    title,
    icon: 'dots-horizontal',
    run(editor) {
      const items = tools
        .filter(tool => tool.canRun?.(editor) ?? true)
        .map(tool => ({
          title: tool.title,
          icon: tool.icon,
          isDestructive: tool === editorTools.delete,
          onPress: () => editor.runCommand(() => tool.run(editor)),
        }));
      editor.openSheet(onClose => <MenuSheet title={title} items={items} onClose={onClose} />);
    },
  };
}

import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, Screen } from '../../components/common';
import { editorShortcuts } from '../../components/editor/useEditorCommands';
import { ShortcutKeys } from '../../components/surfaces/ShortcutKeys';
import { spacing } from '../../constants/theme';
import type { Command } from '../../navigation/commands/commandTypes';
import { staticCommands } from '../../navigation/commands/staticCommands';
import { saveCaptureCommand } from '../../navigation/commands/surfacesCommands';

type ListedCommand = Pick<Command, 'title' | 'group' | 'shortcut' | 'isHidden'>;

const menuKeyTitles = { ArrowDown: 'Next item', ArrowUp: 'Previous item', Enter: 'Choose', Escape: 'Close' };

const menuCommands = Object.entries(menuKeyTitles).map(([key, title]): ListedCommand => ({
  title,
  group: 'Menus',
  shortcut: { key, modifiers: 'none' },
}));

export function KeyboardShortcutsScreen(): ReactElement {
  const commands: ListedCommand[] = [...staticCommands, saveCaptureCommand, ...editorShortcuts, ...menuCommands];
  const groups = groupBy(
    commands.filter(command => command.shortcut && !command.isHidden),
    command => command.group,
  );

  return (
    <Screen title="Keyboard shortcuts" subtitle="For a keyboard connected to this device">
      {Object.entries(groups).map(([group, groupCommands]) => (
        <ListGroup key={group} label={group} dividerInset={spacing.lg}>
          {groupCommands.map(({ title, shortcut }) => (
            <ListRow key={title} title={title} trailing={shortcut && <ShortcutKeys shortcut={shortcut} />} />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}

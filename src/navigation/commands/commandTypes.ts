import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import type { Workspace } from '../../services/workspace/Workspace';

export interface Shortcut {
  /** A lower-case character, or `ArrowUp`, `ArrowDown`, `Enter` or `Escape`. */
  key: string;
  /** `command` is the Command key on Apple devices and the Control key elsewhere. */
  modifiers: 'none' | 'command' | 'commandShift';
}

export interface CommandContext {
  workspace: Workspace;
  /** The text in the quick switcher when the command has `acceptsQuery`, otherwise an empty string. */
  query: string;
}

export interface Command {
  id: string;
  title: string;
  icon: IconName;
  tone?: Tone;
  /** The heading under which the palette and the shortcut list show the command. */
  group: string;
  /** Further words that find the command in the palette. */
  keywords?: string;
  shortcut?: Shortcut;
  /** True for a key binding that no list shows. */
  isHidden?: boolean;
  /** True for a command that the quick switcher offers for any typed text. */
  acceptsQuery?: boolean;
  run(context: CommandContext): unknown;
}

import type { LucideIcon } from 'lucide-react-native';
import type { EditorCommand } from '../../bridge/formattingApi';
import type { PhotoSource } from '../../services/PhotoPicker';

export type ToolbarItem = { label: string } & (
  | { type: 'command' | 'toggle'; icon: LucideIcon; command: EditorCommand }
  | { type: 'photo'; icon: LucideIcon; source: PhotoSource }
  | { type: 'symbol' }
  | { type: 'menu'; icon: LucideIcon; items: ToolbarItem[] }
);

export function defineCommand(
  label: string,
  icon: LucideIcon,
  command: EditorCommand,
): ToolbarItem {
  return { type: 'command', label, icon, command };
}

/** A command whose button shows whether its format is active. */
export function defineToggle(
  label: string,
  icon: LucideIcon,
  command: EditorCommand,
): ToolbarItem {
  return { type: 'toggle', label, icon, command };
}

export function defineMenu(
  label: string,
  icon: LucideIcon,
  items: ToolbarItem[],
): ToolbarItem {
  return { type: 'menu', label, icon, items };
}

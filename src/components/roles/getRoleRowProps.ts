import { getPageIcon } from '../../constants/icons';
import type { AiRole } from '../../domain/roles/builtInRoles';
import type { ListRowProps } from '../common';

const DEFAULT_ROLE_ICON = 'creation-outline';

export function getRoleRowProps({ name, instructions, icon }: AiRole): ListRowProps {
  const { name: iconName, tone } = getPageIcon({ icon: icon ?? DEFAULT_ROLE_ICON, isDatabase: false });
  return { title: name, subtitle: instructions, icon: iconName, tone };
}

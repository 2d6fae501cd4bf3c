import type { ReactElement } from 'react';
import { builtInRoles } from '../../domain/roles/builtInRoles';
import { useRoles } from '../../hooks/roles/useRoles';
import { MenuSheet, type MenuItem } from '../common';
import { getRoleRowProps } from './getRoleRowProps';

interface RolePickerSheetProps {
  roleId: string | null;
  onSelect(roleId: string | null): void;
  onClose(): void;
}

export function RolePickerSheet({ roleId, onSelect, onClose }: RolePickerSheetProps): ReactElement {
  const { data: roles = builtInRoles } = useRoles();
  const items: MenuItem[] = [
    {
      title: 'No role',
      subtitle: 'A plain, neutral voice.',
      icon: 'account-outline',
      tone: 'neutral',
      isChecked: !roles.some(({ id }) => id === roleId),
      onPress: () => onSelect(null),
    },
    ...roles.map(role => ({
      ...getRoleRowProps(role),
      lineCount: 1,
      isChecked: role.id === roleId,
      onPress: () => onSelect(role.id),
    })),
  ];
  return <MenuSheet title="Role" items={items} footnote="Make your own in AI Studio, under Roles." onClose={onClose} />;
}

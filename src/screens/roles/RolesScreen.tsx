import type { ReactElement } from 'react';
import { ListGroup, ListRow, QueryBoundary, Screen } from '../../components/common';
import { getRoleRowProps } from '../../components/roles/getRoleRowProps';
import type { AiRole } from '../../domain/roles/builtInRoles';
import { useRoles } from '../../hooks/roles/useRoles';
import { openScreen } from '../../navigation/navigator';

function renderRole(role: AiRole): ReactElement {
  return <ListRow key={role.id} {...getRoleRowProps(role)} onPress={() => openScreen('RoleEditor', { role })} />;
}

export function RolesScreen(): ReactElement {
  const rolesQuery = useRoles();
  return (
    <Screen title="Roles" subtitle="A role sets the voice of chat and writing.">
      <QueryBoundary query={rolesQuery}>
        {roles => (
          <>
            <ListGroup label="Yours">
              {roles.filter(role => !role.builtIn).map(renderRole)}
              <ListRow icon="plus" title="New role" onPress={() => openScreen('RoleEditor')} />
            </ListGroup>
            <ListGroup label="Built in">{roles.filter(role => role.builtIn).map(renderRole)}</ListGroup>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../../context/WorkspaceContext';
import type { PropertyDefinition, PropertyType } from '../../../domain/databases/databaseTypes';
import { hasOptions, propertyTypeLabels } from '../../../domain/databases/properties';
import { useRunUndoable } from '../../../hooks/core/useRunUndoable';
import { goBack } from '../../../navigation/navigator';
import { deleteProperty, renameProperty } from '../../../services/databases/properties';
import { ListGroup, ListRow, TextPromptSheet } from '../../common';
import { propertyTypeIcons } from '../databaseIcons';
import { OptionsEditor } from './OptionsEditor';
import { PropertyTypeSheet } from './PropertyTypeSheet';
import { TypeChangeSheet } from './TypeChangeSheet';

type PropertySheet = { name: 'rename' | 'type' } | { name: 'typeChange'; type: PropertyType };

export function PropertyEditor({
  databaseId,
  property,
}: {
  databaseId: string;
  property: PropertyDefinition;
}): ReactElement {
  const workspace = useWorkspace();
  const runUndoable = useRunUndoable();
  const [sheet, setSheet] = useState<PropertySheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const reference = { databaseId, propertyId: property.id };

  function deleteAndGoBack(): void {
    goBack();
    runUndoable('Property deleted', () => deleteProperty(workspace, reference));
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="Name"
          icon="pencil-outline"
          value={property.name}
          onPress={() => setSheet({ name: 'rename' })}
        />
        <ListRow
          title="Type"
          icon={propertyTypeIcons[property.type]}
          value={propertyTypeLabels[property.type]}
          onPress={() => setSheet({ name: 'type' })}
        />
      </ListGroup>
      {hasOptions(property.type) && <OptionsEditor databaseId={databaseId} property={property} />}
      <ListGroup footnote="Its values leave every row and view.">
        <ListRow isDestructive title="Delete property" icon="trash-can-outline" onPress={deleteAndGoBack} />
      </ListGroup>

      {sheet?.name === 'rename' && (
        <TextPromptSheet
          title="Rename property"
          field={{ label: 'Name', selectTextOnFocus: true }}
          initialText={property.name}
          onSubmit={name => renameProperty(workspace, reference, name)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'type' && (
        <PropertyTypeSheet
          currentType={property.type}
          onChange={type => setSheet({ name: 'typeChange', type })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'typeChange' && (
        <TypeChangeSheet databaseId={databaseId} property={property} type={sheet.type} onClose={closeSheet} />
      )}
    </>
  );
}

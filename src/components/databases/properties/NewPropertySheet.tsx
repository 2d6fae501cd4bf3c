import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../../context/WorkspaceContext';
import type { DatabaseSchema, PropertyType } from '../../../domain/databases/databaseTypes';
import { getUniqueName, propertyTypeLabels, propertyTypes } from '../../../domain/databases/properties';
import { getUserMessage } from '../../../domain/errors';
import { createProperty } from '../../../services/databases/properties';
import { Button, Chip, ChipRow, GroupLabel, Sheet, TextField, useSheet } from '../../common';
import { propertyTypeIcons } from '../databaseIcons';

export function NewPropertySheet({ schema, onClose }: { schema: DatabaseSchema; onClose(): void }): ReactElement {
  const workspace = useWorkspace();
  const sheet = useSheet(onClose);
  const [name, setName] = useState('');
  const [selectedType, setSelectedType] = useState<PropertyType>('text');
  const defaultName = getUniqueName(propertyTypeLabels[selectedType], schema.properties);
  const creation = useMutation({
    mutationFn: () =>
      createProperty(workspace, schema.databaseId, { name: name.trim() || defaultName, type: selectedType }),
    onSuccess: () => sheet.close(),
  });

  return (
    <Sheet
      sheet={sheet}
      hasUnsavedText={name !== ''}
      title="New property"
      footer={<Button label="Add" isLoading={creation.isPending || creation.isSuccess} onPress={creation.mutate} />}
    >
      <TextField
        label="Name"
        placeholder={defaultName}
        value={name}
        onChangeText={setName}
        errorMessage={creation.error ? getUserMessage(creation.error) : undefined}
      />
      <View>
        <GroupLabel>Type</GroupLabel>
        <ChipRow wraps>
          {propertyTypes.map(type => (
            <Chip
              key={type}
              label={propertyTypeLabels[type]}
              icon={propertyTypeIcons[type]}
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type)}
            />
          ))}
        </ChipRow>
      </View>
    </Sheet>
  );
}

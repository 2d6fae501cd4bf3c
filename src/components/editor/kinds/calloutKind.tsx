import type { ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { DEFAULT_CALLOUT_VARIANT } from '../../../domain/markdown/blockSyntax';
import { updateBlockContent } from '../../../services/editor/blockCommands';
import { IconButton, MenuSheet } from '../../common';
import { calloutVariants, getCalloutVariant } from '../../markdown/calloutVariants';
import type { BlockKind, BlockViewProps } from './BlockKind';
import { MarkerSlot } from './MarkerSlot';

function CalloutIcon({ block }: BlockViewProps): ReactElement {
  const { session, isReadOnly, openSheet } = useEditor();
  const variant = getCalloutVariant(block.content);
  const items = calloutVariants.map(({ name, label, icon, tone }) => ({
    title: label,
    icon,
    tone,
    isChecked: name === variant.name,
    onPress: () => updateBlockContent(session, block.id, { variant: name }),
  }));
  return (
    <MarkerSlot>
      <IconButton
        icon={variant.icon}
        color={variant.tone}
        size={22}
        label={`Callout style: ${variant.label}`}
        disabled={isReadOnly}
        onPress={() => openSheet(onClose => <MenuSheet title="Callout style" items={items} onClose={onClose} />)}
      />
    </MarkerSlot>
  );
}

export const calloutKind: BlockKind = {
  label: 'Callout',
  icon: 'lightbulb-on-outline',
  group: 'Basics',
  keywords: 'tip note warning',
  createContent: () => ({ text: '', variant: DEFAULT_CALLOUT_VARIANT }),
  Marker: CalloutIcon,
};

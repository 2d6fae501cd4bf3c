import { useEffect, useRef, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../context/ThemeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { MediaKind } from '../../domain/media/mediaTypes';
import type { PickedFile } from '../../platform/files';
import { importMedia, type ImportedMedia } from '../../services/media/importMedia';
import { AppText, IconTile, Touchable } from '../common';
import { mediaPresentations } from './mediaPresentations';
import { useMediaPicker } from './useMediaPicker';

export interface EmptyMediaBlockProps {
  kind: MediaKind;
  pageId: string;
  opensPickerOnMount?: boolean;
  /** Receives at least one file, and must commit each `change`. */
  onAttach(imported: ImportedMedia[]): unknown;
}

export function EmptyMediaBlock({ kind, pageId, opensPickerOnMount, onAttach }: EmptyMediaBlockProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const workspace = useWorkspace();
  const { openMediaPicker, isPicking, mediaPickerElement } = useMediaPicker();
  const { addLabel, icon } = mediaPresentations[kind];

  /** The files before a refused one are still attached. */
  async function attachFiles(files: PickedFile[]): Promise<void> {
    const imported: ImportedMedia[] = [];
    try {
      for (const file of files) imported.push(await importMedia(workspace, file, { pageId }));
    } finally {
      if (imported.length > 0) await onAttach(imported);
    }
  }

  const isPickerDueRef = useRef(opensPickerOnMount);
  useEffect(() => {
    if (isPickerDueRef.current) openMediaPicker(kind, attachFiles);
    isPickerDueRef.current = false;
  });

  return (
    <>
      <Touchable onPress={() => openMediaPicker(kind, attachFiles)} style={styles.button}>
        <IconTile icon={icon} tone="amber" />
        <AppText variant="secondaryStrong" color="textSecondary">
          {addLabel}
        </AppText>
        {isPicking && <ActivityIndicator aria-hidden color={colors.primary} />}
      </Touchable>
      {mediaPickerElement}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
}));

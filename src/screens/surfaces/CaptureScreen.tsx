import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { Button, IconButton, Screen } from '../../components/common';
import { spacing, typography } from '../../constants/theme';
import { createThemedStyles, useColors, useColorSchemeName } from '../../context/ThemeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useCommands } from '../../hooks/commands/useCommands';
import { useCaptureForm } from '../../hooks/surfaces/useCaptureForm';
import { saveCaptureCommand } from '../../navigation/commands/surfacesCommands';
import { goBack } from '../../navigation/navigator';
import { openRecorder } from '../../navigation/openRecorder';
import type { RouteProps } from '../../navigation/routeTypes';

export function CaptureScreen({ route }: RouteProps<'Capture'>): ReactElement {
  const workspace = useWorkspace();
  const styles = useStyles();
  const colors = useColors();
  const scheme = useColorSchemeName();
  const { text, hasLink, isSaving, setText, saveCapture } = useCaptureForm(route.params?.text);
  const canSave = text.trim() !== '' && !isSaving;
  const saveText = (): void => saveCapture({ savesArticle: false });
  useCommands(canSave ? [{ ...saveCaptureCommand, run: saveText }] : []);

  const footer = (
    <>
      {hasLink && (
        <Button
          label="Save the article’s text"
          icon="text-box-outline"
          variant="secondary"
          disabled={!canSave}
          onPress={() => saveCapture({ savesArticle: true })}
        />
      )}
      <Button label="Save to Inbox" icon="inbox-arrow-down-outline" disabled={!canSave} onPress={saveText} />
    </>
  );

  return (
    <Screen
      title="Quick capture"
      titleStyle="inline"
      background="surface"
      isScrollable={false}
      leading={<IconButton icon="close" label="Close" onPress={goBack} />}
      actions={
        <IconButton icon="microphone-outline" label="Record a voice note" onPress={() => openRecorder(workspace)} />
      }
      footer={footer}
    >
      <TextInput
        aria-label="Note"
        placeholder="Type a thought or paste a link"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        autoFocus
        multiline
        readOnly={isSaving}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    ...typography.body,
    flex: 1,
    fontSize: 18,
    lineHeight: 27,
    padding: spacing.xs,
    textAlignVertical: 'top',
    color: colors.text,
  },
}));

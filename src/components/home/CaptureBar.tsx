import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { fonts, radius, shadows, sizes, spacing, typography } from '../../constants/theme';
import { createThemedStyles, useColors, useColorSchemeName } from '../../context/ThemeContext';
import { useStartRecording } from '../../hooks/audio/useRecordingSession';
import { useCaptureDraft } from '../../hooks/pages/useCaptureDraft';
import { useCreatePage } from '../../hooks/pages/useCreatePage';
import { ActiveRecordingCard } from '../audio/ActiveRecordingCard';
import { StopNoticeBanner } from '../audio/StopNoticeBanner';
import { Icon, IconButton } from '../common';

export function CaptureBar(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useColorSchemeName();
  const { text, setText, saveToInbox } = useCaptureDraft();
  const createPage = useCreatePage();
  const startVoiceNote = useStartRecording('voiceNote');

  return (
    <>
      <StopNoticeBanner />
      <ActiveRecordingCard />
      <View style={styles.bar}>
        <Icon name="inbox-arrow-down-outline" />
        <TextInput
          aria-label="Capture a thought"
          placeholder="Capture a thought"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          value={text}
          onChangeText={setText}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={saveToInbox}
          style={styles.input}
        />
        {text.trim() === '' ? (
          <>
            <IconButton
              icon="microphone-outline"
              label="Record a voice note"
              color="textSecondary"
              onPress={startVoiceNote}
            />
            <IconButton variant="filled" icon="plus" label="Create a page" onPress={createPage} />
          </>
        ) : (
          <IconButton variant="filled" icon="arrow-up" label="Save to Inbox" onPress={saveToInbox} />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    paddingLeft: spacing.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));

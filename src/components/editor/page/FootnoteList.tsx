import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fonts, sizes, spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { getInlinePlainText } from '../../../domain/inline/parseInline';
import { getHostName } from '../../../domain/text/getHostName';
import { useOpenUrl } from '../../../hooks/core/useOpenUrl';
import { useFootnotes } from '../../../hooks/editor/useEditorQueries';
import { useEditorState } from '../../../hooks/editor/useEditorState';
import { AppText, IconButton, Touchable } from '../../common';
import { openFootnote } from '../sheets/FootnoteSheet';

export function FootnoteList(): ReactElement | null {
  const styles = useStyles();
  const editor = useEditor();
  const openUrl = useOpenUrl();
  const footnoteIds = useEditorState(state => state.footnoteIds);
  const { data: footnotes = [] } = useFootnotes(footnoteIds);
  if (footnoteIds.length === 0) return null;

  return (
    <View role="group" aria-label="Footnotes" style={styles.list}>
      {footnoteIds.map((id, index) => {
        const { text = '', sourceUrl } = footnotes.find(footnote => footnote.id === id) ?? {};
        return (
          <View key={id} style={styles.row}>
            <Touchable onPress={() => openFootnote(editor, id)} style={styles.note}>
              <AppText variant="caption" color="primary" isNumeric style={styles.number}>
                {index + 1}
              </AppText>
              <AppText variant="caption" color="textSecondary" style={styles.text}>
                {[getInlinePlainText(text), sourceUrl && getHostName(sourceUrl)].filter(Boolean).join(' · ')}
              </AppText>
            </Touchable>
            {sourceUrl ? (
              <IconButton
                icon="open-in-new"
                label={`Open source ${index + 1}`}
                size={17}
                color="textSecondary"
                onPress={() => openUrl(sourceUrl)}
              />
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { borderTopWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', marginRight: -spacing.md },
  note: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm, paddingTop: 13 },
  number: { fontFamily: fonts.semibold },
  text: { flex: 1 },
}));

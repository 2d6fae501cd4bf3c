import { Fragment, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { EditorContext, type Editor, type SheetRenderer } from '../../context/EditorContext';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { usePageTheme } from '../../hooks/settings/useSettings';
import type { EditorSession } from '../../services/editor/EditorSession';
import { PageThemeContext } from '../markdown/blockTypography';

interface EditorProviderProps {
  session: EditorSession;
  isReadOnly: boolean;
  children: ReactNode;
}

/** Hosts the editor's sheets outside the list, whose rows are recycled. */
export function EditorProvider({ session, isReadOnly, children }: EditorProviderProps): ReactElement {
  const runOperation = useRunOperation();
  const [sheet, setSheet] = useState<{ key: number; render: SheetRenderer | null }>({ key: 0, render: null });

  const openedSheetCount = useRef(0);

  const editor = useMemo(
    (): Editor => ({
      session,
      isReadOnly,
      runCommand: command => runOperation(async () => command(session)),
      openSheet(render) {
        session.state.setState({ isSheetOpen: true });
        Keyboard.dismiss();
        openedSheetCount.current += 1;
        setSheet({ key: openedSheetCount.current, render });
      },
    }),
    [session, isReadOnly, runOperation],
  );

  // An input cannot take the focus until the sheet's modal has unmounted.
  useEffect(() => {
    if (sheet.render || sheet.key !== openedSheetCount.current || sheet.key === 0) return;
    session.state.setState({ isSheetOpen: false });
    session.setCaret(session.state.getState().caret);
  }, [sheet, session]);

  return (
    <EditorContext value={editor}>
      <PageThemeContext value={usePageTheme()}>{children}</PageThemeContext>
      <Fragment key={sheet.key}>{sheet.render?.(() => setSheet({ key: sheet.key, render: null }))}</Fragment>
    </EditorContext>
  );
}

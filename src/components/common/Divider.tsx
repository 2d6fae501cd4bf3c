import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';

/** Aligns the line with the title of a `ListRow` that has an icon. */
const ROW_TITLE_INSET = 58;

export function Divider({ inset = ROW_TITLE_INSET }: { inset?: number }): ReactElement {
  return <View style={[useStyles().line, { marginLeft: inset }]} />;
}

const useStyles = createThemedStyles(colors => ({
  line: { height: 1, backgroundColor: colors.border },
}));

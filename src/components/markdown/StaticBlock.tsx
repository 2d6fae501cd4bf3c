import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { isTextual, readTableRows } from '../../domain/blocks/blockContent';
import type { BlockFields } from '../../domain/blocks/blockDrafts';
import { getBlockPlainText } from '../../domain/blocks/blockText';
import { Divider } from '../common';
import { BlockText } from './BlockText';
import { useBlockTypography } from './blockTypography';
import { CodeHeader } from './CodeHeader';
import { InlineText, type InlineHandlers } from './InlineText';
import { tableCellStyle, TableGrid } from './TableGrid';
import { TextBlockFrame } from './TextBlockFrame';

interface StaticBlockProps extends InlineHandlers {
  block: BlockFields;
  listNumber?: number;
}

/** A block without editing controls. A kind that needs a file or another record shows its plain text. */
export function StaticBlock({ block, listNumber = 1, ...handlers }: StaticBlockProps): ReactElement {
  const { faces, style } = useBlockTypography('text');

  if (block.type === 'divider') {
    return (
      <View style={styles.divider}>
        <Divider inset={0} />
      </View>
    );
  }
  if (block.type === 'table') {
    return (
      <TableGrid
        rows={readTableRows(block.content)}
        renderCell={(source, rowIndex) => (
          <InlineText
            {...handlers}
            source={source}
            bindings={block.content}
            textRole="table"
            style={[tableCellStyle, rowIndex === 0 && { fontFamily: faces.bold }]}
          />
        )}
      />
    );
  }
  if (!isTextual(block.type)) return <Text style={style}>{getBlockPlainText(block)}</Text>;
  return (
    <TextBlockFrame
      block={block}
      listNumber={listNumber}
      header={block.type === 'code' && <CodeHeader block={block} />}
    >
      <BlockText block={block} {...handlers} />
    </TextBlockFrame>
  );
}

const styles = StyleSheet.create({
  divider: { paddingVertical: spacing.lg },
});

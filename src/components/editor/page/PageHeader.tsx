import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { INBOX_PAGE_ID } from '../../../domain/pages/inbox';
import type { Page } from '../../../domain/records/recordTypes';
import { openTag } from '../../../navigation/openTag';
import { Badge, Touchable } from '../../common';
import { RowProperties } from '../../databases/RowProperties';
import { PageIconSheet } from '../../pages/PageIconSheet';
import { PageIconTile } from '../../pages/PageIconTile';
import { pageColumnStyle } from '../pageColumnStyle';
import { PageTagsSheet } from '../sheets/PageTagsSheet';
import { ConflictCard } from './ConflictCard';
import { PageTitleInput } from './PageTitleInput';

/** Everything above the blocks: the icon, the title, the tags, a row's properties and any conflict. */
export function PageHeader({ page, isNew }: { page: Page; isNew?: boolean }): ReactElement {
  const { session, isReadOnly, openSheet } = useEditor();
  const icon = <PageIconTile page={page} size={sizes.touchTarget} />;

  return (
    <View style={[pageColumnStyle, styles.header]}>
      <View style={styles.icon}>
        {isReadOnly || page.id === INBOX_PAGE_ID ? (
          icon
        ) : (
          <Touchable
            aria-label="Change icon"
            onPress={() => openSheet(onClose => <PageIconSheet page={page} onClose={onClose} />)}
          >
            {icon}
          </Touchable>
        )}
      </View>
      <PageTitleInput page={page} isNew={isNew} />
      <View style={styles.tags}>
        {page.tags.map(tag => (
          <Touchable key={tag} hitSlop={TAG_HIT_SLOP} onPress={() => openTag(tag)} style={styles.tag}>
            <Badge label={`#${tag}`} />
          </Touchable>
        ))}
        {!isReadOnly && (
          <Touchable
            hitSlop={TAG_HIT_SLOP}
            onPress={() => openSheet(onClose => <PageTagsSheet pageId={page.id} onClose={onClose} />)}
            style={styles.tag}
          >
            <Badge label={page.tags.length > 0 ? 'Edit tags' : 'Add tags'} icon="tag-outline" tone="neutral" />
          </Touchable>
        )}
      </View>
      {!isReadOnly && (
        <View onTouchEnd={() => session.setCaret(null)}>
          <RowProperties page={page} />
        </View>
      )}
      {!isReadOnly && <ConflictCard pageId={page.id} />}
    </View>
  );
}

const TAG_HIT_SLOP = { top: spacing.sm, bottom: spacing.sm };

const styles = StyleSheet.create({
  header: { paddingTop: 6, paddingBottom: 2 },
  icon: { alignSelf: 'flex-start', marginBottom: 10 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  tag: { maxWidth: '100%', paddingVertical: 3 },
});

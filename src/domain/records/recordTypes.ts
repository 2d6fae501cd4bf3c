import type { components } from '../../api/schema';

export type Schemas = components['schemas'];

export type EntityName = Schemas['EntityName'];

/** The server accepts and ignores `ownerId` and `options`; a device stores neither. */
type RecordTypes = { [Entity in EntityName]: Omit<Schemas[Capitalize<Entity>], 'ownerId' | 'options'> };

export type RecordOf<Entity extends EntityName> = RecordTypes[Entity];

/** The fields that a change can set. The store sets `id` and `updatedAt`. */
export type RecordFields<Entity extends EntityName> = Omit<RecordOf<Entity>, 'id' | 'updatedAt'>;

/** A record with its entity name, as a discriminated union. */
export type EntityRecord = { [Entity in EntityName]: { entity: Entity; record: RecordOf<Entity> } }[EntityName];

export type FieldValues = Record<string, unknown>;

/** A record of any entity, for code that treats all entities alike. */
export type SyncedRecord = FieldValues & { id: string; updatedAt: string };

export type Settings = RecordOf<'settings'>;
export type Page = RecordOf<'page'>;
export type Block = RecordOf<'block'>;
export type BlockConflict = RecordOf<'blockConflict'>;
export type Footnote = RecordOf<'footnote'>;
export type Media = RecordOf<'media'>;
export type Property = RecordOf<'property'>;
export type PropertyOption = RecordOf<'propertyOption'>;
export type RowValue = RecordOf<'rowValue'>;
export type DatabaseView = RecordOf<'view'>;
export type Job = RecordOf<'job'>;
export type JobCheckpoint = RecordOf<'jobCheckpoint'>;
export type WritingProject = RecordOf<'writingProject'>;
export type OutlineEdit = RecordOf<'outlineEdit'>;
export type Tracked = RecordOf<'tracked'>;
export type Topic = RecordOf<'topic'>;
export type Recording = RecordOf<'recording'>;
export type Flashcard = RecordOf<'flashcard'>;
export type Role = RecordOf<'role'>;
export type Highlight = RecordOf<'highlight'>;
export type ChatThread = RecordOf<'chatThread'>;
export type ChatMessage = RecordOf<'chatMessage'>;
export type BlockType = Schemas['BlockType'];

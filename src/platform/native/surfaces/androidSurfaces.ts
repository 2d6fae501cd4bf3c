import { DocumentDirectoryPath, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { NativeEventEmitter } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { widgetSnapshotSchema, type WidgetSnapshot } from '../../../domain/surfaces/widgetSnapshot';
import { systemFileStore } from '../media/systemFileStore';
import { createInboundDirectory, type SystemSurfaces } from './createInboundDirectory';
import { presentOngoingNotifications } from './presentOngoingNotifications';
import { presentQuickActions } from './presentQuickActions';
import { buildWidget, widgetNames } from './widgets/buildWidget';

// InboundQueue.kt uses the same two paths.
const SNAPSHOT_PATH = `${DocumentDirectoryPath}/snapshot.json`;
const INBOUND_PATH = `${DocumentDirectoryPath}/inbound`;

const snapshotMutex = new Mutex();

export function readSnapshot(): Promise<WidgetSnapshot | null> {
  return snapshotMutex.runExclusive(async () =>
    (await systemFileStore.exists(SNAPSHOT_PATH))
      ? widgetSnapshotSchema.parse(JSON.parse(await readFile(SNAPSHOT_PATH)))
      : null,
  );
}

function writeSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  return snapshotMutex.runExclusive(async () => {
    if (!snapshot) return systemFileStore.deletePath(SNAPSHOT_PATH);
    await writeFile(`${SNAPSHOT_PATH}.tmp`, JSON.stringify(snapshot));
    await systemFileStore.moveFile(`${SNAPSHOT_PATH}.tmp`, SNAPSHOT_PATH);
  });
}

export async function publishAndroidSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  await writeSnapshot(snapshot);
  for (const widgetName of widgetNames) {
    await requestWidgetUpdate({ widgetName, renderWidget: () => buildWidget(widgetName, snapshot, Date.now()) });
  }
  await presentQuickActions(snapshot, Date.now());
}

export function createAndroidSurfaces(): SystemSurfaces {
  return {
    watchKind: 'wearOs',
    presentLiveStatuses: presentOngoingNotifications,
    publishSnapshot: publishAndroidSnapshot,
    inboundDirectory: createInboundDirectory(new NativeEventEmitter(), async () => INBOUND_PATH),
  };
}

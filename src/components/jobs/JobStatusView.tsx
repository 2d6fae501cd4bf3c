import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isJobActive } from '../../domain/jobs/jobStatus';
import type { Job } from '../../domain/records/recordTypes';
import { AppText, IconTile, ProgressBar } from '../common';
import { describeJob } from './describeJob';
import { OvernightConditions } from './OvernightConditions';

/** A job's icon, status and progress, without actions. `detail` replaces the job's title on the second line. */
export function JobStatusView({ job, detail = job.title }: { job: Job; detail?: string }): ReactElement {
  const { deviceId } = useWorkspace();
  const isOnOtherDevice = isJobActive(job) && job.deviceId !== deviceId;
  const { icon, tone, label } = describeJob(job);
  const isRunning = job.status === 'running';
  const isFailed = job.status === 'failed';

  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={40} />
      <View style={styles.column}>
        <View>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
              {label}
            </AppText>
            {isRunning && (
              <AppText variant="caption" color="textSecondary" isNumeric>
                {Math.round(job.progress)}%
              </AppText>
            )}
          </View>
          <AppText variant="caption" color="textSecondary" numberOfLines={isFailed ? undefined : 2}>
            {isOnOtherDevice && 'On another device · '}
            {isFailed ? job.error : detail}
          </AppText>
        </View>
        {isRunning && <ProgressBar fraction={job.progress / 100} label="Job progress" />}
        {job.status === 'waiting' && !isOnOtherDevice && <OvernightConditions />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveJobs } from '../../hooks/jobs/useJobs';
import { openScreen } from '../../navigation/navigator';
import { ListGroup, SectionHeader, Touchable } from '../common';
import { JobStatusView } from './JobStatusView';

const MAX_VISIBLE_JOBS = 5;

/** The active jobs of all devices. Renders nothing when there are none. */
export function RunningJobsSection(): ReactElement | null {
  const { data: jobs = [] } = useActiveJobs();
  if (jobs.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Running" action={{ label: 'All jobs', onPress: () => openScreen('Jobs') }} />
      <ListGroup>
        {jobs.slice(0, MAX_VISIBLE_JOBS).map(job => (
          <Touchable key={job.id} onPress={() => openScreen('Job', { jobId: job.id })} style={styles.row}>
            <JobStatusView job={job} />
          </Touchable>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: 14 },
});

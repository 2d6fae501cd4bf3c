import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Project } from '../../domain/writing/project';
import { readProjectDetail, type ProjectDetail } from '../../services/writing/readProjectDetail';
import { listSuggestions, type LocatedSuggestion } from '../../services/writing/suggestionCommands';
import { listProjects } from '../../storage/writing/projectRepository';
import { useReplicaQuery } from '../core/useReplicaQuery';

export function useProjects(): UseQueryResult<Project[]> {
  return useReplicaQuery({
    queryKey: ['writingProjects'],
    read: ({ database }) => listProjects(database),
    dependsOn: ['writingProject', 'page'],
  });
}

/** The data is null for a deleted project. It pauses under another screen, so that typing in a chapter recounts nothing. */
export function useProjectDetail(projectId: string): UseQueryResult<ProjectDetail | null> {
  return useReplicaQuery({
    queryKey: ['writingProject', projectId],
    read: workspace => readProjectDetail(workspace, projectId),
    dependsOn: ['writingProject', 'outlineEdit', 'page', 'block', 'job'],
    enabled: useIsFocused(),
  });
}

export function useSuggestions(projectId: string): UseQueryResult<LocatedSuggestion[]> {
  return useReplicaQuery({
    queryKey: ['editSuggestions', projectId],
    read: workspace => listSuggestions(workspace, projectId),
    dependsOn: ['writingProject', 'page', 'block'],
    enabled: useIsFocused(),
  });
}

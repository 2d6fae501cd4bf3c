import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { AiRoutes } from './routes/aiRoutes';
import type { AudioRoutes } from './routes/audioRoutes';
import type { DatabasesRoutes } from './routes/databasesRoutes';
import type { EditorRoutes } from './routes/editorRoutes';
import type { MediaRoutes } from './routes/mediaRoutes';
import type { SearchRoutes } from './routes/searchRoutes';
import type { ShellRoutes } from './routes/shellRoutes';
import type { StudyRoutes } from './routes/studyRoutes';
import type { SurfacesRoutes } from './routes/surfacesRoutes';
import type { TrackersRoutes } from './routes/trackersRoutes';
import type { TransferRoutes } from './routes/transferRoutes';
import type { WritingRoutes } from './routes/writingRoutes';

/** The screens that any destination's stack can show, with their parameters. */
export type AppRoutes = AiRoutes &
  AudioRoutes &
  DatabasesRoutes &
  EditorRoutes &
  MediaRoutes &
  SearchRoutes &
  ShellRoutes &
  StudyRoutes &
  SurfacesRoutes &
  TrackersRoutes &
  TransferRoutes &
  WritingRoutes;

export type RouteName = keyof AppRoutes;

export type ParameterlessRouteName = {
  [Name in RouteName]: undefined extends AppRoutes[Name] ? Name : never;
}[RouteName];

export type RouteArguments<Name extends RouteName> = undefined extends AppRoutes[Name]
  ? [name: Name, params?: AppRoutes[Name]]
  : [name: Name, params: AppRoutes[Name]];

export type RouteProps<Name extends RouteName> = StackScreenProps<AppRoutes, Name>;

export type ActiveRoute =
  { [Name in RouteName]: { name: Name; params: AppRoutes[Name] } }[RouteName] | { name: 'Root' };

/** Metro inlines imports at their first use, so a screen's modules load when its function is first called. */
export type ScreenLoaders<Routes> = { [Name in keyof Routes & RouteName]: () => ComponentType<RouteProps<Name>> };

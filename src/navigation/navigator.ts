import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DestinationName } from '../constants/destinations';
import type { ActiveRoute, RouteArguments, RouteName } from './routeTypes';

// Navigation functions for screens, the sidebar, commands and deep links. Each acts on the focused destination's stack.

export const navigationRef = createNavigationContainerRef<ParamListBase>();

export const drawerState = createStore(() => ({ isOpen: false }));

/** The top route of the focused stack. */
export const activeRoute = createStore<{ route: ActiveRoute | null }>(() => ({ route: null }));

export function publishActiveRoute(): void {
  activeRoute.setState({ route: (navigationRef.getCurrentRoute() as ActiveRoute | undefined) ?? null });
}

export function openDrawer(): void {
  Keyboard.dismiss();
  drawerState.setState({ isOpen: true });
}

export function closeDrawer(): void {
  drawerState.setState({ isOpen: false });
}

/** Pushes a screen. A repeated call with the same arguments, such as a double tap, pushes it once. */
export function openScreen<Name extends RouteName>(...[name, params]: RouteArguments<Name>): void {
  closeDrawer();
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute?.name === name && isEqual(currentRoute.params, params)) return;
  navigationRef.dispatch(StackActions.push(name, params));
}

export function replaceScreen<Name extends RouteName>(...[name, params]: RouteArguments<Name>): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

/** Opens a screen directly above the destination's list. With three panes, it replaces the detail pane. */
export function openDetail<Name extends RouteName>(...[name, params]: RouteArguments<Name>): void {
  closeDrawer();
  navigationRef.dispatch(state => {
    const rootRoutes = state.routes.slice(0, 1).map(route => ({ key: route.key, name: route.name }));
    return CommonActions.reset({ index: 1, routes: [...rootRoutes, { name, params }] });
  });
}

/** Opens a page, scrolled to `blockId` when it is given. */
export function openPage(pageId: string, blockId?: string): void {
  openScreen('Page', blockId ? { pageId, blockId } : { pageId });
}

/** Shows the first screen of a destination. */
export function openDestination(name: DestinationName): void {
  closeDrawer();
  navigationRef.dispatch(CommonActions.navigate(name, { screen: 'Root', pop: true }));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

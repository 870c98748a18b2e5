import { type ComponentType, createElement, type ReactElement, use } from 'react';

type LazyScreens = typeof import('@/screens/lazyScreens');

let loading: Promise<LazyScreens> | undefined;

export const loadLazyScreens = (): Promise<LazyScreens> =>
  (loading ??= import('@/screens/lazyScreens'));

/**
 * Keeps a screen, and the gesture library behind some of them, off the start-up path. They share
 * one promise, so once any of them has loaded, the others open with no blank moment.
 */
export const lazyScreen = (name: keyof LazyScreens): ComponentType =>
  function Loaded(props: object): ReactElement {
    const screens = use(loadLazyScreens());
    return createElement(screens[name] as ComponentType, props);
  };

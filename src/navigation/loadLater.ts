import { type ComponentType, createElement, type ReactElement, use } from 'react';

type Later = typeof import('@/screens/later');

let loading: Promise<Later> | undefined;

export const laterScreens = (): Promise<Later> => (loading ??= import('@/screens/later'));

/**
 * Keeps a screen, and the gesture library behind some of them, off the start-up path. They share
 * one promise, so once any of them has loaded, the others open with no blank moment.
 */
export const loadLater = (name: keyof Later): ComponentType =>
  function Loaded(props: object): ReactElement {
    const screens = use(laterScreens());
    return createElement(screens[name] as ComponentType, props);
  };

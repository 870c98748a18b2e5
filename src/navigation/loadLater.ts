import { type ComponentType, lazy } from 'react';

type Later = typeof import('@/screens/later');

/** Keeps a screen, and the gesture library behind some of them, off the start-up path. */
export const loadLater = <Name extends keyof Later>(name: Name): Later[Name] =>
  lazy(async () => ({
    default: (await import('@/screens/later'))[name] as ComponentType,
  })) as unknown as Later[Name];

import type { LinkingOptions } from '@react-navigation/native';

/** Phones go back through the stack by themselves. */
export const backButtonLinking: LinkingOptions<ReactNavigation.RootParamList> | undefined =
  undefined;

import type { ReactElement, Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { useWording } from '@/i18n';

interface Props extends ViewProps {
  readonly words: string;
  readonly ref?: Ref<View>;
}

/** Browsers need a role to read a label in place of the content. */
const ROLE = Platform.select({ web: 'img' as const });

/** A screen reader hears these words as one sentence, in place of whatever is drawn inside. */
export function Voiced({ words, ...rest }: Props): ReactElement {
  const { language } = useWording();
  return (
    <View accessible role={ROLE} aria-label={words} accessibilityLanguage={language} {...rest} />
  );
}

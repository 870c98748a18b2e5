import type { ReactElement, Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { useTranslator } from '@/i18n';

interface Props extends ViewProps {
  readonly label: string;
  readonly ref?: Ref<View>;
}

/** Browsers need a role to read a label in place of the content. */
const ROLE = Platform.select({ web: 'img' as const });

/** A screen reader hears these words as one sentence, in place of whatever is drawn inside. */
export function AccessibleGroup({ label, ...rest }: Props): ReactElement {
  const { language } = useTranslator();
  return (
    <View accessible role={ROLE} aria-label={label} accessibilityLanguage={language} {...rest} />
  );
}

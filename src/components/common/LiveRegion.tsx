import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  /** The text inside, for iOS, which has no live regions and must be told. */
  readonly words: string;
}

/** Screen readers say its text whenever that changes. A Text ignores `aria-live`, so this is a View. */
export function LiveRegion({ words, ...view }: Props): ReactElement {
  const said = useRef(words);
  useEffect(() => {
    if (Platform.OS === 'ios' && words !== said.current)
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
    said.current = words;
  }, [words]);
  return <View aria-live="polite" collapsable={false} {...view} />;
}

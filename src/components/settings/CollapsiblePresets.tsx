/** A list of presets under its title. When a form sends the user here, it opens and comes into view. */
import { type ComponentProps, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Collapsible, useScrollIntoView } from '@/components/common';
import { useTranslator } from '@/i18n';
import { moveFocusTo } from '@/services/device';
import { useStoreSelector } from '@/store';
import { SPACE } from '@/theme';

import { Presets } from './Presets';

interface Props extends Omit<ComponentProps<typeof Presets>, 'addRef'> {
  readonly startsOpen?: boolean;
}

export function CollapsiblePresets({ list, startsOpen, onDeleted }: Props): ReactElement {
  const { t } = useTranslator();
  const visits = useStoreSelector(({ presetVisits }) => presetVisits[list]);
  const addRef = useRef<View>(null);

  useEffect(() => {
    if (visits > 0 && addRef.current) moveFocusTo(addRef.current);
  }, [visits]);

  return (
    <View ref={useScrollIntoView(visits)} style={styles.list}>
      <Collapsible
        key={visits}
        label={t(`settings.${list}.title`)}
        startsOpen={startsOpen || visits > 0}
      >
        <Presets list={list} addRef={addRef} onDeleted={onDeleted} />
      </Collapsible>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.snug } });

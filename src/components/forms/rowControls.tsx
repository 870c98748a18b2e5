/** The heading of a row, and the buttons that add and remove one. */
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, type ButtonProps, flexStyles, IconButton } from '@/components/common';
import { useTranslator } from '@/i18n';

export const RowButton = memo(function RowButton(button: ButtonProps): ReactElement {
  return <Button kind="bare" icon={Plus} style={flexStyles.ownWidth} {...button} />;
});

interface Props {
  readonly name: string;
  readonly onRemove?: () => void;
}

export function RemoveButton({ name, onRemove }: Props): ReactElement | undefined {
  const label = useTranslator().t('common.delete', { name: { text: name } });
  return onRemove && <IconButton icon={Trash} label={label} onPress={onRemove} />;
}

interface HeadingProps extends PropsWithChildren<Props> {
  readonly spokenName?: string;
}

/** Its children stand at the far end, before the button. */
export function RowHeading({
  name,
  spokenName = name,
  onRemove,
  children,
}: HeadingProps): ReactElement {
  return (
    <View style={flexStyles.gaplessRow}>
      <View style={[flexStyles.fill, flexStyles.wrap, flexStyles.spread, styles.close]}>
        <AppText bold style={styles.name}>
          {name}
        </AppText>
        {children}
      </View>
      <RemoveButton name={spokenName} onRemove={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({ close: { rowGap: 0 }, name: { maxWidth: '100%' } });

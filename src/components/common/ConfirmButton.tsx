import { type ReactElement, useState } from 'react';

import { useTranslator } from '@/i18n';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';

interface Props extends Pick<ButtonProps, 'kind' | 'icon'> {
  readonly about: 'history.clear' | 'settings.reset';
  readonly onConfirm: () => void;
}

/** A button for something that cannot be undone, so it asks first. */
export function ConfirmButton({ about, onConfirm, ...button }: Props): ReactElement {
  const { t } = useTranslator();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const confirm = (): void => {
    close();
    onConfirm();
  };
  return (
    <>
      <Button label={t(`${about}.button`)} onPress={() => setAsking(true)} {...button} />
      {asking && (
        <Dialog
          title={t(`${about}.question`)}
          onClose={close}
          confirm={{ label: t(`${about}.yes`), onPress: confirm }}
        >
          <AppText>{t(`${about}.detail`)}</AppText>
        </Dialog>
      )}
    </>
  );
}

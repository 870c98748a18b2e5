import { type ReactElement, useState } from 'react';

import { useWording } from '@/i18n';

import { Button, type ButtonProps } from './Button';
import { Print } from './Print';
import { Prompt } from './Prompt';

interface Props extends Pick<ButtonProps, 'kind' | 'icon'> {
  readonly about: 'history.clear' | 'settings.reset';
  readonly onConfirm: () => void;
}

/** A button for something that cannot be undone, so it asks first. */
export function Confirm({ about, onConfirm, ...button }: Props): ReactElement {
  const { t } = useWording();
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
        <Prompt
          title={t(`${about}.question`)}
          onClose={close}
          confirm={{ label: t(`${about}.yes`), onPress: confirm }}
        >
          <Print>{t(`${about}.detail`)}</Print>
        </Prompt>
      )}
    </>
  );
}

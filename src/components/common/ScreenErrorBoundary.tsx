/** If a screen fails to draw, this shows a plain message and a way back to the calculator. */
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { useTranslator } from '@/i18n';
import { applyKey } from '@/services/typing';
import { useStoreApi } from '@/store';

import { AppText } from './AppText';
import { Button } from './Button';
import { Body, TabPage } from './Page';

function ErrorFallback({ onBack }: { readonly onBack: () => void }): ReactElement {
  const { t } = useTranslator();
  const { openTab, updateCalculator } = useStoreApi().getState();

  function goBack(): void {
    // The sum may be what failed. Undo still brings it back.
    updateCalculator((calculator) => applyKey(calculator, 'clear', false));
    openTab('calculator');
    onBack();
  }

  return (
    <TabPage title={t('fault.title')}>
      <Body>
        <AppText>{t('fault.detail')}</AppText>
        <Button kind="filled" label={t('fault.back')} onPress={goBack} />
      </Body>
    </TabPage>
  );
}

export class ScreenErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <ErrorFallback onBack={() => this.setState({ failed: false })} />;
  }
}

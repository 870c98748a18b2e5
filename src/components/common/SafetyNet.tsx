/** If a screen fails to draw, this shows a plain message and a way back to the calculator. */
import { Component, type ReactElement, type ReactNode } from 'react';

import { useWording } from '@/i18n';
import { afterKey } from '@/services/typing';
import { useSumlightStore } from '@/store';

import { Button } from './Button';
import { Body, TabPage } from './Page';
import { Print } from './Print';

function WayBack({ onBack }: { readonly onBack: () => void }): ReactElement {
  const { t } = useWording();
  const { openTab, changePad } = useSumlightStore().getState();

  function goBack(): void {
    // The sum may be what failed. Undo still brings it back.
    changePad((pad) => afterKey(pad, 'clear', false));
    openTab('calculator');
    onBack();
  }

  return (
    <TabPage title={t('fault.title')}>
      <Body>
        <Print>{t('fault.detail')}</Print>
        <Button kind="filled" label={t('fault.back')} onPress={goBack} />
      </Body>
    </TabPage>
  );
}

export class SafetyNet extends Component<{ readonly children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    return this.state.failed ? (
      <WayBack onBack={() => this.setState({ failed: false })} />
    ) : (
      this.props.children
    );
  }
}

/** The Settings tab. Every change applies at once. */
import type { ReactElement } from 'react';

import { Body, TabPage } from '@/components/common/Page';
import { SECTIONS } from '@/components/settings/sections';
import { useTranslator } from '@/i18n';

export function SettingsScreen(): ReactElement {
  return (
    <TabPage title={useTranslator().t('tab.settings')}>
      <Body>
        {SECTIONS.map((Part, at) => (
          <Part key={at} />
        ))}
      </Body>
    </TabPage>
  );
}

/** The Settings tab. Every change applies at once. */
import type { ReactElement } from 'react';

import { Body, TabPage } from '@/components/common/Page';
import { SECTIONS } from '@/components/settings/sections';
import { useWording } from '@/i18n';

export function SettingsScreen(): ReactElement {
  return (
    <TabPage title={useWording().t('tab.settings')}>
      <Body>
        {SECTIONS.map((Part, at) => (
          <Part key={at} />
        ))}
      </Body>
    </TabPage>
  );
}

/** Keeps screens, and the gesture library behind some of them, off the start-up path. */
import { useRoute } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ComponentType, createElement, type ReactElement, useEffect, useState } from 'react';
import { create } from 'zustand';

import { Body, Button, EmptyState, PushedPage, TabPage } from '@/components/common';
import { useTranslator } from '@/i18n';
import { useStoreSelector } from '@/store';

type LazyScreens = typeof import('@/screens/lazyScreens');

const RETRY_MS = 3000;

/** They arrive together, so once any of them has loaded, the others open with no blank moment. */
const useLazyScreens = create<{ readonly screens?: LazyScreens }>(() => ({}));

/** Resolves to whether they have arrived. After a failed download, the next call tries again. */
export const loadLazyScreens = (): Promise<boolean> =>
  import('@/screens/lazyScreens').then(
    (screens) => {
      useLazyScreens.setState({ screens });
      return true;
    },
    () => false
  );

/** Stands in for a screen until it arrives: blank at first, and with a message once a try fails. */
function AwaitingDownload(): ReactElement | null {
  const { t } = useTranslator();
  const Page = useRoute().name === 'Tabs' ? TabPage : PushedPage;
  const tab = useStoreSelector((state) => state.tab);
  const [failed, setFailed] = useState(false);

  // Changing tabs tries again at once.
  useEffect(() => {
    const download = (): void => void loadLazyScreens().then((done) => done || setFailed(true));
    download();
    const timer = setInterval(download, RETRY_MS);
    return () => clearInterval(timer);
  }, [tab]);

  if (!failed) return null;
  return (
    <Page title={t('download.title')}>
      <Body>
        <EmptyState icon={CloudOff} text={t('download.detail')}>
          <Button kind="filled" label={t('download.retry')} onPress={loadLazyScreens} />
        </EmptyState>
      </Body>
    </Page>
  );
}

export const lazyScreen = (name: keyof LazyScreens): ComponentType =>
  function Loaded(props: object): ReactElement {
    const screen = useLazyScreens(({ screens }) => screens?.[name]);
    return screen ? createElement(screen as ComponentType, props) : <AwaitingDownload />;
  };

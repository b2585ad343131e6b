import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SkeletonList } from '../../ui/skeleton.tsx';
import { useRefreshControl } from '../../ui/use-refresh-control.tsx';
import { LoadFailure } from '../runtime/load-failure.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { useIsOnline } from '../runtime/use-is-online.ts';
import { useStore } from '../runtime/use-store.ts';
import { LinkSections } from './link-sections.tsx';
import { LinkSheet } from './link-sheet.tsx';
import { RequestSheet } from './request-sheet.tsx';

export function StoresScreen() {
  const { t } = useTranslation(['stores', 'common']);
  const account = useAccount();
  const links = useStore(account.links);
  const loadStatus = useStore(account.loadStatus);
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(account.refresh);
  const [isRequestOpen, setIsRequestOpen] = useState(false);
  const [selectedLinkId, setSelectedLinkId] = useState<string | null>(null);
  const selectedLink = links?.find(({ id }) => id === selectedLinkId);

  function openRequestForm() {
    setSelectedLinkId(null);
    setIsRequestOpen(true);
  }

  return (
    <Screen
      refreshControl={refreshControl}
      footerVariant="plain"
      footer={links && <Button label={t('request.title')} icon={Plus} onPress={openRequestForm} />}
    >
      <LargeTitle title={t('title')} />
      {links && !isOnline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('common:noSignal')}
          message={t('offline')}
        />
      )}
      {links && <LinkSections links={links} onSelect={setSelectedLinkId} />}
      {loadStatus === 'loading' && <SkeletonList rowCount={3} />}
      {loadStatus === 'failed' && (
        <LoadFailure title={t('loadFailed.title')} message={t('loadFailed.message')} />
      )}
      {selectedLink && (
        <LinkSheet
          key={selectedLink.id}
          link={selectedLink}
          onRequestAgain={openRequestForm}
          onClose={() => setSelectedLinkId(null)}
        />
      )}
      <RequestSheet isOpen={isRequestOpen} onClose={() => setIsRequestOpen(false)} />
    </Screen>
  );
}

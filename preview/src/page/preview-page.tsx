import { MutationCache, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS_BY_SCHEME } from '../../../mobile/src/ui/tokens.ts';
import { devRoutes } from '../../../server/dev/dev-route-definitions.ts';
import { Column } from '../components/column.tsx';
import '../components/components.css';
import { ErrorNotice } from '../components/error-notice.tsx';
import '../components/form.css';
import type { Phone } from '../phone/create-phone.ts';
import { PHONE_WINDOW_NAME } from '../phone/phone-state.ts';
import { createClient } from '../simulators/caller.ts';
import { CrewSimulator } from '../simulators/crew-simulator.tsx';
import { SellerSimulator } from '../simulators/seller-simulator.tsx';
import '../simulators/simulators.css';
import { useMarketplace } from '../simulators/use-marketplace.ts';
import { DeviceControls } from './device-controls.tsx';
import { LoginCodesCard } from './login-codes-card.tsx';
import { NotificationBanner } from './notification-banner.tsx';
import './page.css';

function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // The dev server is on this computer, so the browser's own connectivity is irrelevant.
    defaultOptions: {
      queries: { networkMode: 'always', retry: 1 },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({ onSuccess: () => void queryClient.invalidateQueries() }),
  });
  return queryClient;
}

function Workspace() {
  const [phone, setPhone] = useState<Phone>();
  const { data: credentials, error } = useQuery({
    queryKey: ['credentials'],
    queryFn: () => createClient()(devRoutes.getCredentials, {}),
    refetchInterval: ({ state }) => state.status === 'error' && 2000,
  });
  const marketplace = useMarketplace(credentials?.sellers ?? []);
  const { seller, delivery, runningDelivery } = marketplace;

  return (
    <>
      <Column title="Device" icon={Smartphone}>
        <ErrorNotice error={error} />
        {credentials && <LoginCodesCard driverEmail={credentials.driverEmail} />}
        {phone && <DeviceControls phone={phone} destination={runningDelivery ?? delivery} />}
      </Column>
      <div className="stage">
        <div className="phone-frame">
          <iframe
            name={PHONE_WINDOW_NAME}
            title="Driver’s phone"
            src="/"
            width={390}
            height={844}
            onLoad={(event) => setPhone(event.currentTarget.contentWindow?.phone)}
          />
          {phone && <NotificationBanner phone={phone} />}
        </div>
      </div>
      {seller && (
        <div className="simulators">
          <SellerSimulator marketplace={marketplace} seller={seller} />
          <CrewSimulator sellerApiKey={seller.apiKey} deliveryId={delivery?.id} />
        </div>
      )}
    </>
  );
}

export function PreviewPage() {
  const [queryClient] = useState(createQueryClient);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorVariables = Object.fromEntries(
    Object.entries(COLORS_BY_SCHEME[colorScheme]).map(([name, color]) => [`--${name}`, color]),
  );
  return (
    <QueryClientProvider client={queryClient}>
      <main className="preview" style={{ ...colorVariables, colorScheme }}>
        <Workspace />
      </main>
    </QueryClientProvider>
  );
}

import { useQuery } from '@tanstack/react-query';
import { devRoutes } from '../../../server/dev/dev-route-definitions.ts';
import { Card } from '../components/card.tsx';
import { createClient } from '../simulators/caller.ts';

export function LoginCodesCard({ driverEmail }: { driverEmail: string }) {
  const { data } = useQuery({
    queryKey: ['mail'],
    queryFn: () => createClient()(devRoutes.listMail, {}),
    refetchInterval: 1000,
  });
  // Earlier mail includes the codes that seeded the demo data, which are already used.
  const mail = data?.items.find(
    ({ loginCode, receivedAt }) => loginCode && Date.parse(receivedAt) > performance.timeOrigin,
  );
  return (
    <Card title="Login code">
      <p className="muted">
        Sign in as <code>{driverEmail}</code>, or with any new address. The emailed code appears
        here.
      </p>
      {mail && (
        <div className="login-code">
          <output aria-label={`Code for ${mail.to}`}>{mail.loginCode}</output>
          <span>{mail.to}</span>
        </div>
      )}
    </Card>
  );
}

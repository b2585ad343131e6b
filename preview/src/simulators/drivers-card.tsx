import { useMutation } from '@tanstack/react-query';
import {
  linkInviteSchema,
  routes,
  type LinkUpdate,
  type SellerLink,
} from '@yacht-delivery/contract';
import { Button } from '../components/button.tsx';
import { Card } from '../components/card.tsx';
import { ErrorNotice } from '../components/error-notice.tsx';
import { Field, Form, type FormValues } from '../components/form.tsx';
import type { Caller } from './caller.ts';

function describeStatus({ status, origin }: SellerLink): string {
  if (status === 'pending') return origin === 'invite' ? 'Invited' : 'Asks to join';
  return { active: 'Active', declined: 'Declined', removed: 'Removed' }[status];
}

function listActions({ status, origin }: SellerLink): [label: string, LinkUpdate['status']][] {
  if (status === 'active') return [['Remove', 'removed']];
  if (status !== 'pending') return [];
  if (origin === 'invite') return [['Withdraw', 'removed']];
  return [
    ['Decline', 'declined'],
    ['Approve', 'active'],
  ];
}

interface DriversCardProps {
  caller: Caller;
  storeCode: string;
  links: SellerLink[];
}

export function DriversCard({ caller, storeCode, links }: DriversCardProps) {
  const update = useMutation({
    mutationFn: ({ id, status }: LinkUpdate & { id: string }) =>
      caller.api(routes.updateLink, { params: { id }, body: { status } }),
  });

  async function inviteDriver({ getText }: FormValues) {
    const body = linkInviteSchema.parse({ email: getText('email') });
    await caller.api(routes.inviteDriver, { body });
  }

  return (
    <Card
      title="Drivers"
      action={
        <span className="muted">
          Store code <code>{storeCode}</code>
        </span>
      }
    >
      <ul className="divided">
        {links.map((link) => (
          <li key={link.id} className="row">
            <div className="grow">
              <p>{link.driverEmail ?? 'Deleted account'}</p>
              <p className="muted">{describeStatus(link)}</p>
            </div>
            {listActions(link).map(([label, status]) => (
              <Button
                key={label}
                variant={status === 'active' ? 'primary' : 'secondary'}
                onClick={() => update.mutate({ id: link.id, status })}
              >
                {label}
              </Button>
            ))}
          </li>
        ))}
      </ul>
      <ErrorNotice error={update.error} />
      <Form onSubmit={inviteDriver}>
        <div className="inline-form">
          <Field
            name="email"
            label="Driver’s email"
            placeholder="Driver’s email"
            type="email"
            isLabelHidden
          />
          <Button type="submit">Invite</Button>
        </div>
      </Form>
    </Card>
  );
}

import { useQuery } from '@tanstack/react-query';
import { messageCreationSchema, routes, type Delivery } from '@yacht-delivery/contract';
import Send from 'lucide-react-native/icons/send';
import { Button } from '../components/button.tsx';
import { Card } from '../components/card.tsx';
import { ErrorNotice } from '../components/error-notice.tsx';
import { Field, Form, type FormValues } from '../components/form.tsx';
import { fetchAllPages, type Caller } from './caller.ts';
import { formatTime } from './labels.ts';

const ROLE_LABELS = { driver: 'Driver', crew: 'Crew', seller: 'Seller' };

export function ChatCard({ caller, delivery }: { caller: Caller; delivery: Delivery }) {
  const params = { id: delivery.id };
  const { data: messages, error } = useQuery({
    queryKey: [caller.token, 'messages', delivery.id],
    queryFn: () => fetchAllPages((query) => caller.api(routes.listMessages, { params, query })),
  });

  async function sendMessage({ getText }: FormValues) {
    const body = messageCreationSchema.parse({
      clientId: crypto.randomUUID(),
      body: getText('body'),
    });
    await caller.api(routes.createMessage, { params, body });
  }

  return (
    <Card title="Chat">
      <ErrorNotice error={error} />
      {messages?.length === 0 && <p className="muted">No messages yet.</p>}
      <div className="thread">
        <ol>
          {messages?.map(({ id, senderRole, body, createdAt }) => (
            <li key={id} data-own={senderRole === caller.role}>
              <small>{`${ROLE_LABELS[senderRole]} · ${formatTime(createdAt, delivery.timeZone)}`}</small>
              <p>{body}</p>
            </li>
          ))}
        </ol>
      </div>
      <Form onSubmit={sendMessage}>
        <div className="inline-form">
          <Field
            name="body"
            label="Message"
            placeholder={`Write as the ${caller.role}`}
            isLabelHidden
          />
          <Button type="submit" variant="primary" icon={Send} aria-label="Send" />
        </div>
      </Form>
    </Card>
  );
}

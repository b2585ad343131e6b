import { useStore } from 'zustand';
import { Card } from '../components/card.tsx';
import type { Phone } from '../phone/create-phone.ts';

export function OpenedUrlsCard({ phone: { store } }: { phone: Phone }) {
  const openedUrls = useStore(store, (state) => state.openedUrls);
  return (
    <Card title="Opened by the app">
      {openedUrls.length === 0 && (
        <p className="muted">Map, phone and Settings links appear here.</p>
      )}
      {openedUrls.slice(0, 3).map((url, index) => (
        <code key={index}>{url}</code>
      ))}
    </Card>
  );
}

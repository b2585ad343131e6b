import { useTranslation } from 'react-i18next';
import type { OutboxSummary } from '../../sync/outbox/outbox-summary.ts';

const KINDS = ['proof', 'message', 'stateChange', 'ping', 'unreadable'] as const;

/** "1 proof, 1 message, 41 positions", with the kind that matters most first. */
export function useOutboxBreakdown(summary: OutboxSummary): string {
  const { t } = useTranslation('settings');
  return KINDS.filter((kind) => summary[`${kind}Count`] > 0)
    .map((kind) => t(`outbox.${kind}`, { count: summary[`${kind}Count`] }))
    .join(', ');
}

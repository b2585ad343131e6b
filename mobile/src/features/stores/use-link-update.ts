import type { LinkUpdate } from '@yacht-delivery/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRequestErrorKey } from '../../i18n/get-request-error-key.ts';
import { usePendingAction } from '../../ui/use-pending-action.ts';
import { useAccount } from '../runtime/use-account.ts';

type Status = LinkUpdate['status'];

/** Changes the status of one link on the server, and holds the text of a failure. */
export function useLinkUpdate(linkId: string) {
  const { t } = useTranslation(['stores', 'common']);
  const account = useAccount();
  const [isPending, runAction] = usePendingAction();
  const [latestStatus, setLatestStatus] = useState<Status | null>(null);
  const [error, setError] = useState<string | null>(null);

  function updateLink(status: Status, onSuccess: () => void) {
    runAction(async () => {
      setLatestStatus(status);
      setError(null);
      const result = await account.updateLink(linkId, { status });
      if (result.outcome === 'accepted') onSuccess();
      else
        setError(
          t(result.outcome === 'rejected' ? 'changedElsewhere' : getRequestErrorKey(result)),
        );
    });
  }

  return { updateLink, pendingStatus: isPending ? latestStatus : null, error };
}

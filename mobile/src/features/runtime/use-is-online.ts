import { useRuntime } from './runtime-context.tsx';
import { useStoreSelector } from './use-store.ts';

export function useIsOnline(): boolean {
  return useStoreSelector(useRuntime().connection, (connection) => connection.isOnline);
}

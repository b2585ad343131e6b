import { createApiClient, type ApiClient } from '@yacht-delivery/contract';
import { API_URL } from '../api-url.ts';

/** One credential. Each query key starts with its token, so no caller sees another's responses. */
export interface Caller {
  role: 'seller' | 'crew';
  token: string;
  api: ApiClient;
}

export function createClient(token?: string): ApiClient {
  return createApiClient({ apiUrl: API_URL, token, fetch: (url, request) => fetch(url, request) });
}

export function createCaller(role: Caller['role'], token: string): Caller {
  return { role, token, api: createClient(token) };
}

export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string }) => Promise<{ items: Item[]; nextCursor: string | null }>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await fetchPage({ cursor });
  return nextCursor ? [...items, ...(await fetchAllPages(fetchPage, nextCursor))] : items;
}

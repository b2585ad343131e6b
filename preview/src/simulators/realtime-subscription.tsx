import { useQueryClient } from '@tanstack/react-query';
import {
  DURATIONS,
  getRealtimeUrl,
  serverFrameSchema,
  type ClientFrame,
  type Topic,
} from '@yacht-delivery/contract';
import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect, useState } from 'react';
import { API_URL } from '../api-url.ts';

/** Refetches the queries of `token` on each event of `topic`, and after each reconnection. */
export function RealtimeSubscription({ token, topic }: { token: string; topic: Topic }) {
  const queryClient = useQueryClient();
  const [errorCode, setErrorCode] = useState<string | null>(null);

  useEffect(() => {
    const socket = new ReconnectingWebSocket(getRealtimeUrl(API_URL), [], {
      maxEnqueuedMessages: 0,
    });
    const sendFrame = (frame: ClientFrame) => socket.send(JSON.stringify(frame));
    socket.onopen = () => sendFrame({ type: 'authenticate', token });
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      const frame = serverFrameSchema.parse(JSON.parse(data));
      if (frame.type === 'heartbeat') return;
      setErrorCode(frame.type === 'error' ? frame.code : null);
      if (frame.type === 'authenticated') sendFrame({ type: 'subscribe', topic });
      else void queryClient.invalidateQueries({ queryKey: [token] });
    };
    const timer = setInterval(
      () => sendFrame({ type: 'heartbeat' }),
      DURATIONS.heartbeatIntervalMs,
    );
    return () => {
      clearInterval(timer);
      socket.close();
    };
  }, [queryClient, token, topic]);

  if (!errorCode) return null;
  return (
    <p role="alert" className="notice" data-tone="danger">
      Live updates stopped: {errorCode}
    </p>
  );
}

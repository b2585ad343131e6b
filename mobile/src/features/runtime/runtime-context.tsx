import { createContext, use, useMemo, type ReactNode } from 'react';
import type { Device } from '../../device/views.ts';
import type { Runtime } from '../../sync/create-runtime.ts';

interface RuntimeContextValue {
  device: Device;
  runtime: Runtime;
}

const RuntimeContext = createContext<RuntimeContextValue | null>(null);

export function RuntimeProvider({
  device,
  runtime,
  children,
}: RuntimeContextValue & { children: ReactNode }) {
  const value = useMemo(() => ({ device, runtime }), [device, runtime]);
  return <RuntimeContext value={value}>{children}</RuntimeContext>;
}

function useRuntimeContext(): RuntimeContextValue {
  const value = use(RuntimeContext);
  if (!value) throw new Error('RuntimeContext is null: render this component in RuntimeProvider');
  return value;
}

export function useRuntime(): Runtime {
  return useRuntimeContext().runtime;
}

export function useDevice(): Device {
  return useRuntimeContext().device;
}

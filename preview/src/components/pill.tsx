import type { Tone } from '../../../mobile/src/ui/tokens.ts';

export function Pill({ tone, label }: { tone: Tone; label: string }) {
  return (
    <span className="pill" data-tone={tone}>
      {label}
    </span>
  );
}

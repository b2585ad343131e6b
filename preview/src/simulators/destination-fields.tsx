import type { Destination } from '@yacht-delivery/contract';
import { useState } from 'react';
import { Field, type FormValues } from '../components/form.tsx';
import { formatDestination } from './labels.ts';
import { SAMPLE_LOCATIONS } from './sample-locations.ts';

export function readDestination({ getText, getNumber }: FormValues) {
  return {
    berth: getText('berth'),
    berthLat: getNumber('berthLat'),
    berthLng: getNumber('berthLng'),
    gateLat: getNumber('gateLat'),
    gateLng: getNumber('gateLng'),
    handoverType: getText('isTender') ? 'tender' : 'berth',
  };
}

const COORDINATE_LABELS = [
  ['berthLat', 'Berth latitude'],
  ['berthLng', 'Berth longitude'],
  ['gateLat', 'Gate latitude'],
  ['gateLng', 'Gate longitude'],
] as const;

interface DestinationFieldsProps {
  initialDestination?: Destination;
  /** Only the seller can. */
  canChangeMarina: boolean;
}

export function DestinationFields({ initialDestination, canChangeMarina }: DestinationFieldsProps) {
  const [sampleIndex, setSampleIndex] = useState(initialDestination ? -1 : 0);
  const samples = SAMPLE_LOCATIONS.filter(
    ({ marina }) => canChangeMarina || marina === initialDestination?.marina,
  );
  const defaults = samples[sampleIndex] ?? initialDestination;
  return (
    <>
      <label className="field">
        <span>Fill in from the map</span>
        <select
          value={sampleIndex}
          onChange={(event) => setSampleIndex(Number(event.target.value))}
        >
          {initialDestination && <option value={-1}>Current location</option>}
          {samples.map((sample, index) => (
            <option key={index} value={index}>
              {formatDestination(sample)}
            </option>
          ))}
        </select>
      </label>
      <div key={sampleIndex} className="stack">
        <div className="fields">
          <Field
            name="marina"
            label="Marina"
            defaultValue={defaults?.marina}
            disabled={!canChangeMarina}
          />
          <Field name="berth" label="Berth or landing" defaultValue={defaults?.berth} />
        </div>
        <div className="fields">
          {COORDINATE_LABELS.map(([name, label]) => (
            <Field
              key={name}
              {...{ name, label }}
              inputMode="decimal"
              defaultValue={defaults?.[name] ?? ''}
            />
          ))}
        </div>
        <label className="row">
          <input
            type="checkbox"
            role="switch"
            name="isTender"
            defaultChecked={defaults?.handoverType === 'tender'}
          />
          The yacht sends its tender to this landing
        </label>
      </div>
    </>
  );
}

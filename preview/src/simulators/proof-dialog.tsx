import { useQuery } from '@tanstack/react-query';
import { hasDiscrepancy, routes, type Delivery, type ProofLine } from '@yacht-delivery/contract';
import { createJpegUrl } from '../camera/jpeg.ts';
import { Dialog } from '../components/dialog.tsx';
import { ErrorNotice } from '../components/error-notice.tsx';
import { Pill } from '../components/pill.tsx';
import type { Caller } from './caller.ts';
import { formatTime } from './labels.ts';

async function fetchProof({ api }: Caller, id: string) {
  const proof = await api(routes.getProof, { params: { id } });
  const photo = proof.photoUrl ? await api(routes.getProofPhoto, { params: { id } }) : null;
  return {
    ...proof,
    photoSource: photo && createJpegUrl(photo),
    signatureSource: `data:image/svg+xml,${encodeURIComponent(proof.signatureSvg)}`,
  };
}

function SignedLine({ line }: { line: ProofLine }) {
  const { name, unit, deliveredQuantity, orderedQuantity, reason } = line;
  return (
    <li className="row">
      <span className="grow">{name}</span>
      {reason && <Pill tone="warning" label={reason} />}
      <b>{`${deliveredQuantity}${hasDiscrepancy(line) ? ` of ${orderedQuantity}` : ''} ${unit}`}</b>
    </li>
  );
}

interface ProofDialogProps {
  caller: Caller;
  delivery: Delivery;
  onClose: () => void;
}

export function ProofDialog({ caller, delivery, onClose }: ProofDialogProps) {
  const { data: proof, error } = useQuery({
    queryKey: [caller.token, 'proof', delivery.id],
    queryFn: () => fetchProof(caller, delivery.id),
  });
  return (
    <Dialog title={`Proof for ${delivery.yachtName}`} onClose={onClose}>
      <ErrorNotice error={error} />
      {proof?.isAfterCancellation && (
        <p className="notice" data-tone="warning">
          Handed over after the order was cancelled.
        </p>
      )}
      {proof && (
        <div className="proof">
          {proof.photoSource ? (
            <img src={proof.photoSource} alt="Photo of the goods" />
          ) : (
            <p className="notice" data-tone="neutral">
              The photo has not arrived yet.
            </p>
          )}
          <div className="stack">
            <img src={proof.signatureSource} alt="Signature" className="signature" />
            <p>
              Signed by <b>{proof.signedName}</b> at{' '}
              {formatTime(proof.capturedAt, delivery.timeZone)}
            </p>
            <ul className="divided" aria-label="Lines as signed">
              {proof.lines.map((line, index) => (
                <SignedLine key={index} line={line} />
              ))}
            </ul>
          </div>
        </div>
      )}
    </Dialog>
  );
}

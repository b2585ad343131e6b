import type { Delivery } from '@yacht-delivery/contract';
import { useIsFocused, useRouter } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAndroidBack } from '../../ui/use-android-back.ts';
import { DeliveryUnavailableScreen } from '../deliveries/delivery-unavailable-screen.tsx';
import { useRouteDelivery } from '../deliveries/use-route-delivery.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useReturnToDetail } from '../trip/use-return-to-detail.ts';
import { CancellationSheet, DiscardDraftSheet } from './exit-sheets.tsx';
import { getResumeStep, STEPS, type Step } from './handover-steps.ts';
import { LinesEditor } from './lines-editor.tsx';
import { NameStep } from './name-step.tsx';
import { PhotoStep } from './photo-step.tsx';
import { SignatureStep } from './signature-step.tsx';

interface Page {
  step: Step;
  direction: 'forward' | 'backward';
  isEditingLines?: boolean;
  isPhotoMissing?: boolean;
}

export function HandoverScreen() {
  const delivery = useRouteDelivery();
  if (!delivery) return <DeliveryUnavailableScreen />;
  return <Handover key={delivery.id} delivery={delivery} />;
}

function Handover({ delivery }: { delivery: Delivery }) {
  const router = useRouter();
  const { drafts } = useAccount();
  const getDraft = () => drafts.get().get(delivery.id);
  // Checked once, because a trip that times out during the handover must not interrupt it.
  const [isAvailable] = useState(() => delivery.state !== 'assigned' || getDraft() !== undefined);
  const [page, setPage] = useState<Page>(() => ({
    step: getResumeStep(getDraft()),
    direction: 'forward',
  }));
  const [isLeaving, setIsLeaving] = useState(false);

  function showPage(nextPage: Page) {
    Keyboard.dismiss();
    setPage(nextPage);
  }

  function goBack() {
    const step = page.isEditingLines ? page.step : STEPS[STEPS.indexOf(page.step) - 1];
    if (step) showPage({ step, direction: 'backward' });
    else if (getDraft()) setIsLeaving(true);
    else router.back();
  }

  useAndroidBack(useIsFocused(), goBack);
  useReturnToDetail(delivery.id, !isAvailable || delivery.proof !== null);
  if (!isAvailable) return null;

  const frame = { delivery, step: page.step, direction: page.direction, onBack: goBack };
  const editLines = () => showPage({ step: page.step, direction: 'forward', isEditingLines: true });

  function renderPage() {
    if (page.isEditingLines) return <LinesEditor frame={frame} />;
    switch (page.step) {
      case 'photo':
        return (
          <PhotoStep
            frame={frame}
            isPhotoMissing={page.isPhotoMissing ?? false}
            onNext={() => showPage({ step: 'name', direction: 'forward' })}
          />
        );
      case 'name':
        return (
          <NameStep
            frame={frame}
            onEditLines={editLines}
            onNext={() => showPage({ step: 'signature', direction: 'forward' })}
          />
        );
      case 'signature':
        return (
          <SignatureStep
            frame={frame}
            onEditLines={editLines}
            onIncompleteStep={(step) =>
              showPage({ step, direction: 'backward', isPhotoMissing: step === 'photo' })
            }
          />
        );
    }
  }

  return (
    <>
      {renderPage()}
      {isLeaving && (
        <DiscardDraftSheet deliveryId={delivery.id} onClose={() => setIsLeaving(false)} />
      )}
      <CancellationSheet delivery={delivery} />
    </>
  );
}

import { createSampleSignature } from '../../automation/signature.ts';
import type { SceneContext } from '../define-scene.ts';

/** Queues a message and a proof for Aurora through the app's commands, without their screens. */
export function queueWork({ page, day }: SceneContext) {
  const signature = createSampleSignature();
  return page.evaluate(
    async ({ id, signature }) => {
      const session = window.phone.runtime.session.get();
      if (session.status !== 'signedIn') throw new Error(`session.status is ${session.status}`);
      const { account } = session;
      const canvas = new OffscreenCanvas(16, 12);
      // convertToBlob rejects on a canvas that has no context.
      canvas.getContext('2d');
      const photo = await canvas.convertToBlob({ type: 'image/jpeg' });
      const photoBytes = new Uint8Array(await photo.arrayBuffer());
      await account.sendMessage(id, 'I left the empty cool box by the passerelle.');
      await account.setPhoto(id, window.phone.device.photoFiles.createTemporary(photoBytes));
      await account.setSignedName(id, 'A. Lindqvist');
      await account.setSignature(id, signature, []);
      await account.confirmHandover(id);
    },
    { id: day.aurora.id, signature },
  );
}

export async function queueWorkOffline(context: SceneContext) {
  await context.phone.setState({ isAirplaneModeOn: true });
  await queueWork(context);
}

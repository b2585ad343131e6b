import { defineScene } from '../define-scene.ts';

defineScene('error boundary', {
  async drive({ day, page, t, waitForText }) {
    await waitForText(day.aurora.yachtName);
    await page.evaluate(() => {
      const session = window.phone.runtime.session.get();
      if (session.status !== 'signedIn') throw new Error(`session.status is ${session.status}`);
      const { links } = session.account;
      // Sorting links without a storeName makes the next render throw.
      void links.publish(
        (links.get() ?? []).map((link) => ({ ...link, storeName: null as never })),
      );
    });
    await waitForText(t('common:crash.title'));
  },
});

defineScene('storage unavailable', {
  isEmpty: true,
  isSignedOut: true,
  async drive({ page, phone, t, waitForText }) {
    await page.addInitScript(() => {
      Object.defineProperty(window, 'phone', {
        configurable: true,
        set(value: Window['phone']) {
          value.device.keyValueStorage.setFailingReads(true);
          Object.defineProperty(window, 'phone', { value });
        },
      });
    });
    await phone.launchApp();
    await waitForText(t('common:storageUnavailable.title'));
  },
});

defineScene('unknown route', {
  isEmpty: true,
  async drive({ phone, t, waitForText }) {
    await waitForText(t('stores:empty'));
    await phone.openPath('/orders/7');
    await waitForText(t('common:notFound.title'));
  },
});

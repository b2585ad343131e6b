import { defineScene, type SceneContext } from '../define-scene.ts';
import { failRequests } from '../intercept-requests.ts';
import { queueWork, queueWorkOffline } from '../steps/queue-work.ts';

async function openSettings({ page, day, t, waitForText }: SceneContext) {
  await waitForText(day.aurora.yachtName);
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
  await waitForText(t('settings:signOut.action'));
}

async function openWithWaitingItems(context: SceneContext) {
  await openSettings(context);
  await queueWorkOffline(context);
  await context.waitForText(context.t('settings:outbox.sendNow'));
}

async function openProfile(context: SceneContext) {
  await openSettings(context);
  await context.tap(context.fixture.driver.email);
  await context.waitForText(context.t('settings:profile.visibility'));
}

/** Presses the row `rowName` in Settings, and waits for the sheet that it opens. */
async function openSheet(context: SceneContext, rowName: string) {
  await openSettings(context);
  await context.tap(rowName);
  await context.page.getByRole('dialog').waitFor();
}

defineScene('all sent', { drive: openSettings });

defineScene('items waiting', { isMain: true, drive: openWithWaitingItems });

defineScene('failed items', {
  async drive(context) {
    await failRequests(context.page, '/messages', 'chat_read_only');
    await failRequests(context.page, '/proof', 'proof_exists');
    await openSettings(context);
    await queueWork(context);
    await context.waitForText(context.t('settings:failed.message'));
    await context.waitForText(context.t('settings:failed.proof'));
  },
});

defineScene('permissions missing', {
  phoneState: {
    backgroundLocationPermission: 'denied',
    notificationPermission: 'undetermined',
    cameraPermission: 'blocked',
  },
  drive: openSettings,
});

defineScene('location disclosure', {
  phoneState: {
    foregroundLocationPermission: 'undetermined',
    backgroundLocationPermission: 'undetermined',
  },
  drive: (context) => openSheet(context, context.t('settings:permissions.location')),
});

defineScene('profile', { drive: openProfile });

defineScene('profile with an invalid phone', {
  async drive(context) {
    const { page, t, tap, waitForText } = context;
    await openProfile(context);
    await page.getByRole('textbox', { name: t('settings:profile.phone') }).fill('06 39 98');
    await tap(t('settings:profile.save'));
    await waitForText(t('settings:profile.errors.invalidPhone'));
  },
});

defineScene('language', {
  drive: (context) => openSheet(context, context.t('settings:language.title')),
});

defineScene('sign-out', {
  drive: (context) => openSheet(context, context.t('settings:signOut.action')),
});

defineScene('sign-out blocked', {
  isMain: true,
  async drive(context) {
    await openWithWaitingItems(context);
    await context.tap(context.t('settings:signOut.action'));
    await context.waitForText(context.t('settings:unsentGuard.title'));
  },
});

defineScene('sign-out with data loss', {
  async drive(context) {
    await openWithWaitingItems(context);
    await context.tap(context.t('settings:signOut.action'));
    await context.tap(context.t('settings:unsentGuard.erase'));
    await context.waitForText(context.t('settings:unsentGuard.lossTitle'));
  },
});

defineScene('delete account', {
  drive: (context) => openSheet(context, context.t('settings:deleteAccount.action')),
});

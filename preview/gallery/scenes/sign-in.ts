import { defineScene, type SceneContext } from '../define-scene.ts';
import { failRequests, stallRequests } from '../intercept-requests.ts';
import { queueWorkOffline } from '../steps/queue-work.ts';

const SIGNED_OUT = { isSignedOut: true, isEmpty: true };

async function submitEmail({ page, t, tap }: SceneContext, email: string) {
  await page.getByRole('textbox').fill(email);
  await tap(t('auth:sendCode'));
}

async function enterCode(context: SceneContext, code: string) {
  await submitEmail(context, context.fixture.driver.email);
  await context.page.getByLabel(context.t('auth:code'), { exact: true }).fill(code);
}

defineScene('empty', {
  ...SIGNED_OUT,
  isMain: true,
  drive: ({ t, waitForText }) => waitForText(t('auth:intro')),
});

defineScene('malformed email', {
  ...SIGNED_OUT,
  async drive(context) {
    await submitEmail(context, 'marco@example');
    await context.waitForText(context.t('auth:invalidEmail'));
  },
});

defineScene('sending', {
  ...SIGNED_OUT,
  async drive(context) {
    await stallRequests(context.page, '/auth/request');
    await submitEmail(context, 'marco@example.com');
    await context.page.locator('[aria-busy=true]').waitFor();
  },
});

defineScene('send failure', {
  ...SIGNED_OUT,
  async drive(context) {
    await failRequests(context.page, '/auth/request', 'mail_unavailable');
    await submitEmail(context, 'marco@example.com');
    await context.waitForText(context.t('auth:sendFailure.title'));
  },
});

defineScene('too many codes', {
  ...SIGNED_OUT,
  async drive(context) {
    await failRequests(context.page, '/auth/request', 'rate_limited');
    await submitEmail(context, 'marco@example.com');
    await context.waitForText(context.t('auth:sendLimit.title'));
  },
});

defineScene('code entry', {
  ...SIGNED_OUT,
  isMain: true,
  drive: (context) => enterCode(context, '481'),
});

for (const [name, errorCode] of [
  ['wrong code', 'invalid_code'],
  ['expired code', 'code_expired'],
  ['too many attempts', 'too_many_attempts'],
] as const) {
  defineScene(name, {
    ...SIGNED_OUT,
    async drive(context) {
      await failRequests(context.page, '/session', errorCode);
      await enterCode(context, '481516');
      await context.waitForText(context.t(`auth:codeErrors.${errorCode}`));
    },
  });
}

defineScene('session expired with unsent work', {
  async drive(context) {
    await context.waitForText(context.day.aurora.yachtName);
    await queueWorkOffline(context);
    await context.fixture.revokePhoneSession();
    await context.phone.setState({ isAirplaneModeOn: false });
    await context.waitForText(context.t('auth:expired.title'));
  },
});

import { LIMITS } from '@yacht-delivery/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRequestErrorKey } from '../../i18n/get-request-error-key.ts';
import type { ApiFailure } from '../../sync/api/api-result.ts';
import { announceMessage } from '../../ui/use-announcement.ts';
import { usePendingAction } from '../../ui/use-pending-action.ts';
import { useDevice, useRuntime } from '../runtime/runtime-context.tsx';

const CODE_REFUSALS = ['invalid_code', 'code_expired', 'too_many_attempts'] as const;

/** The state and actions of the code step. A complete code submits itself. */
export function useCodeForm(email: string) {
  const { t } = useTranslation(['auth', 'common']);
  const runtime = useRuntime();
  const { haptics } = useDevice();
  const [code, setCode] = useState('');
  const [error, setError] = useState<{ message: string; isCodeUnusable: boolean } | null>(null);
  const [sendFailure, setSendFailure] = useState<ApiFailure | null>(null);
  const [resendCount, setResendCount] = useState(0);
  const [isSigningIn, runSignIn] = usePendingAction();
  const [isResending, runResend] = usePendingAction();

  async function signIn(submittedCode: string) {
    const isComplete = submittedCode.length === LIMITS.loginCodeLength;
    setError(isComplete ? null : { message: t('codeErrors.incomplete'), isCodeUnusable: false });
    if (!isComplete) return;
    const result = await runtime.signIn(email, submittedCode);
    if (result.outcome === 'accepted') {
      if (runtime.permissions.state.get().notifications === 'undetermined') {
        void runtime.permissions.requestNotifications();
      }
      return;
    }
    const refusal = CODE_REFUSALS.find((refusalCode) => refusalCode === result.code);
    haptics.play('warning');
    if (refusal) setCode('');
    setError({
      message: refusal ? t(`codeErrors.${refusal}`) : t(getRequestErrorKey(result)),
      isCodeUnusable: refusal === 'code_expired' || refusal === 'too_many_attempts',
    });
  }

  async function resendCode() {
    setSendFailure(null);
    const result = await runtime.requestLoginCode(email);
    if (result.outcome !== 'accepted') {
      setSendFailure(result);
      return;
    }
    setCode('');
    setError(null);
    setResendCount(resendCount + 1);
    announceMessage(t('resent'));
  }

  function changeCode(nextCode: string) {
    if (nextCode === code) return;
    setCode(nextCode);
    // Typing does not make an expired or locked code usable again.
    if (!error?.isCodeUnusable) setError(null);
    if (nextCode.length === LIMITS.loginCodeLength) runSignIn(() => signIn(nextCode));
  }

  return {
    code,
    error,
    sendFailure,
    resendCount,
    isSigningIn,
    isResending,
    changeCode,
    submitCode: () => runSignIn(() => signIn(code)),
    resendCode: () => runResend(resendCode),
  };
}

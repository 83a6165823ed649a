import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorResponse } from '@/api/errors';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCodeRequest } from '@/hooks/useAuth';
import { showToast } from '@/stores/toast';
import { space } from '@/theme/metrics';
import { CODE_LENGTH } from '@/utils/codeInput';

import { CodeInput } from './CodeInput';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export interface CodeFormProps {
  email: string;
  code: string;
  onChange: (code: string) => void;
  submitLabel: string;
  onSubmit: (code: string) => void;
  submission: Pick<UseMutationResult, 'error' | 'isPending' | 'reset'>;
  /** A destructive form is submitted only by its button, and not by the last digit. */
  isDestructive?: boolean;
}

/** Entry of a code that was just mailed to email, with resend. */
export function CodeForm({
  email,
  code,
  onChange,
  submitLabel,
  onSubmit,
  submission,
  isDestructive = false,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function handleChange(nextCode: string): void {
    if (nextCode === code || submission.isPending) {
      return;
    }
    submission.reset();
    onChange(nextCode);
    if (nextCode.length === CODE_LENGTH && !isDestructive) {
      onSubmit(nextCode);
    }
  }

  function handleResent(): void {
    handleChange('');
    restartCountdown();
    showToast({ message: t('auth.code.resent') });
  }

  return (
    <>
      <CodeInput
        value={code}
        hasError={getErrorResponse(submission.error)?.code === 'invalid_code'}
        onChange={handleChange}
      />
      <ErrorBanner error={codeRequest.error} />
      <ErrorBanner error={submission.error} />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        disabled={code.length < CODE_LENGTH}
        isLoading={submission.isPending}
        onPress={() => onSubmit(code)}
      />
      {remainingSeconds > 0 ? (
        <Text isTabular color="textSecondary" align="center" style={{ paddingVertical: space.lg }}>
          {t('auth.code.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="text"
          label={t('auth.code.resend')}
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email, { onSuccess: handleResent })}
        />
      )}
    </>
  );
}

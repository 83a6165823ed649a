import { isEmailAddress } from '@/utils/text';

import { i18n } from '.';

/** A react-hook-form rule. validate returns the error message, or true. */
export interface TextRules {
  validate: (text: string) => string | true;
}

interface TextRuleOptions {
  /** From MAX_LENGTHS, which is generated from the server's limits. */
  maxLength: number;
  /** Makes the field required. */
  requiredMessage?: string;
}

/** Over-long text is reported and never truncated, so pasted text is not lost. */
export function buildTextRules({ maxLength, requiredMessage }: TextRuleOptions): TextRules {
  return {
    validate(text) {
      const length = [...text.trim()].length;
      if (length === 0 && requiredMessage) {
        return requiredMessage;
      }
      return length <= maxLength || i18n.t('errors.tooLong', { maxLength, length });
    },
  };
}

export function buildEmailRules({ isRequired }: { isRequired: boolean }): TextRules {
  return {
    validate: (text) =>
      (!isRequired && text.trim() === '') || isEmailAddress(text) || i18n.t('errors.invalidEmail'),
  };
}

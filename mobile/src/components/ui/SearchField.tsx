import { XStack } from '@tamagui/stacks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 200;

export interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoCapitalize?: 'none' | 'words';
  backgroundColor?: 'card' | 'surfaceInset';
}

export function SearchField({
  placeholder,
  value,
  onChange,
  autoCapitalize = 'none',
  backgroundColor = 'card',
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack
      alignItems="center"
      gap="sm"
      paddingLeft={14}
      borderRadius="control"
      backgroundColor={backgroundColor}
    >
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize={autoCapitalize}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="textSecondary"
          backgroundColor="transparent"
          onPress={() => onChange('')}
        />
      )}
    </XStack>
  );
}

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { FormField } from '@/components/form/field';
import { TextRow } from '@/components/form/text-row';
import { RowGroup } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';

import { StoredKeyCard } from './stored-key-card';
import type { KeyState } from '../reader-setup';

type ApiKeyFieldProps = { field: FormField<string>; keyState: KeyState; isOriginChanged: boolean };

export function ApiKeyField({ field, keyState, isOriginChanged }: ApiKeyFieldProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const isStoredKeyKept = keyState === 'stored' && !isOriginChanged && field.state.value === '';

  if (isStoredKeyKept && !isEditing) {
    return <StoredKeyCard onReplace={() => setIsEditing(true)} />;
  }

  return (
    <View className="gap-3">
      <RowGroup>
        <TextRow
          field={field}
          label="API key"
          isLabelHidden
          placeholder={keyState === 'stored' ? 'Paste the new key' : 'Paste your key'}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={isEditing}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
        />
      </RowGroup>
      {keyState === 'stored' && isOriginChanged && (
        <Notice
          tone="warning"
          message="This is a different provider, so saving removes your old key."
        />
      )}
      {keyState === 'unreadable' && (
        <Notice tone="warning" message="Your saved key couldn’t be read. Paste it again." />
      )}
    </View>
  );
}

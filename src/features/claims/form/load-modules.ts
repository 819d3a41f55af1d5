import { FieldApi, FormApi, useForm } from '@tanstack/react-form';
import { usePreventRemove } from 'expo-router/react-navigation';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { claimSchema } from './claim-schema';

/** Metro evaluates a module when one of its exports is first read. These are the form's largest. */
export function loadClaimFormModules(): unknown[] {
  return [claimSchema, FormApi, FieldApi, useForm, usePreventRemove, KeyboardAwareScrollView];
}

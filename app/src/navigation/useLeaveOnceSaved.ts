import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { toast } from '../components';
import { useDiscardPrompt } from './useDiscardPrompt';

/** Guards an editor's edits. Once `savedMessage` is given, shows it and goes back. */
export function useLeaveOnceSaved(hasEdits: boolean, savedMessage: string | undefined): void {
  const navigation = useNavigation();
  useDiscardPrompt(hasEdits && !savedMessage);
  // Only after the render that lifts the prompt.
  useEffect(() => {
    if (!savedMessage) return;
    toast.success(savedMessage);
    navigation.goBack();
  }, [savedMessage, navigation]);
}

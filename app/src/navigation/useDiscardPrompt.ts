import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../components';

/** Asks before the back button, a swipe or Android's back key throws edits away. */
export function useDiscardPrompt(hasEdits: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasEdits, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}

import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, FieldError, IconButton, Notice, Row } from '../../../components';
import { radius, size } from '../../../theme';
import type { DraftHistory } from './useDraft';

interface SaveBarProps {
  history: DraftHistory;
  problem: string | undefined;
  canSave: boolean;
  saving: boolean;
  onSave: () => void;
}

export function SaveBar({ history, problem, canSave, saving, onSave }: SaveBarProps): ReactNode {
  // News of one's own save can arrive before its answer.
  if (history.outdated && !saving) {
    return (
      <Notice
        tone="warning"
        title="Changed while you were editing"
        message="Your edits are still here. If you keep them, the days and settings that you left alone stay as in the newer version."
      >
        <Row>
          <Button
            label="Use the newer"
            variant="outline"
            size="small"
            onPress={history.dropEdits}
            grow
          />
          <Button label="Keep my edits" size="small" onPress={history.keepEdits} grow />
        </Row>
      </Notice>
    );
  }
  return (
    <>
      <FieldError message={problem} />
      <Row>
        <IconButton
          icon={Undo2}
          label="Undo"
          disabled={!history.canUndo || saving}
          onPress={history.undo}
          style={styles.undo}
        />
        <Button label="Save schedule" disabled={!canSave} loading={saving} onPress={onSave} grow />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  undo: { width: size.control, height: size.control, borderRadius: radius.control },
});

import { modeTypeSchema, type ModeType } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../api/useOnline';
import { Card, Icon, Row, Text } from '../../components';
import { space } from '../../theme';
import { MODES } from './mode-signs';

interface QuickActionBarProps {
  active: ModeType;
  onChoose: (type: ModeType) => void;
}

export function QuickActionBar({ active, onChoose }: QuickActionBarProps): ReactNode {
  const online = useOnline();
  return (
    <Row role="group" aria-label="Modes" align="stretch">
      {modeTypeSchema.options.map((type) => (
        <Card
          key={type}
          grow
          padded={false}
          tone={type === active ? type : undefined}
          aria-label={MODES[type].label}
          disabled={!online}
          onPress={() => onChoose(type)}
          style={styles.action}
        >
          <Icon icon={MODES[type].icon} tone={type} />
          <Text variant="badge" maxFontSizeMultiplier={1.3}>
            {MODES[type].label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', gap: 2, paddingVertical: space.sm },
});

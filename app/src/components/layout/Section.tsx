import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, size, space } from '../../theme';
import { Row, Stack } from '../base/Stack';
import { Touchable } from '../base/Touchable';
import { Text } from '../display/Text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack>
      <Row style={styles.titleRow}>
        <Row grow>
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          <View style={styles.dot} />
        </Row>
        {action && (
          <Touchable
            aria-label={action.label}
            disabled={action.disabled}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="eyebrow" tone="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The action's touch target reaches into the gaps above and below the title.
  titleRow: { minHeight: size.touch, marginTop: -space.sm, marginBottom: -space.md },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.primary },
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));

import { LIMITS, type ScheduleTemps, type SystemMode } from '@roomtide/core/contract';
import { levelTemp, withLevelTemp } from '@roomtide/core/schedule';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import {
  Badge,
  Button,
  Card,
  Icon,
  ListGroup,
  Row,
  Sheet,
  Stepper,
  Text,
} from '../../../components';
import { SEASONS, formatTemp } from '../../../format';
import { REASONS } from '../../../format/reasons';

const LEVELS = ['comfort', 'eco'] as const;
const ECO_RULE = {
  heating: 'Eco is never warmer than comfort.',
  cooling: 'Eco is never cooler than comfort.',
};

interface TemperaturesProps {
  temps: ScheduleTemps;
  editable: boolean;
  /** Repeated in a season's sheet, which covers the editor's own. */
  estimates: Partial<Record<SystemMode, ReactNode>>;
  onChange: (temps: Partial<ScheduleTemps>) => void;
}

export function Temperatures({
  temps,
  editable,
  estimates,
  onChange,
}: TemperaturesProps): ReactNode {
  const [open, setOpen] = useState<SystemMode | null>(null);
  const close = (): void => setOpen(null);
  return (
    <Row gap="md" align="stretch">
      {(['heating', 'cooling'] as const).map((season) => (
        <Card key={season} onPress={editable ? () => setOpen(season) : undefined} grow>
          <Row gap="none" justify="space-between">
            <Badge {...SEASONS[season]} />
            {editable && <Icon icon={ChevronRight} tone="muted" size={18} />}
          </Row>
          {LEVELS.map((level) => (
            <Row key={level} gap="xs" justify="space-between" wrap>
              <Text variant="caption" tone="muted">
                {REASONS[level].label}
              </Text>
              <Text variant="value">{formatTemp(levelTemp(temps, season, level))}</Text>
            </Row>
          ))}
        </Card>
      ))}
      {open && (
        <Sheet
          {...SEASONS[open]}
          title={SEASONS[open].label}
          subtitle={ECO_RULE[open]}
          onClose={close}
        >
          {estimates[open]}
          <ListGroup>
            {LEVELS.map((level) => (
              <Stepper
                key={level}
                label={REASONS[level].label}
                value={levelTemp(temps, open, level)}
                onChange={(temp) => onChange(withLevelTemp(temps, open, level, temp))}
                min={LIMITS.minTarget}
                max={LIMITS.maxTarget}
                step={LIMITS.targetStep}
                format={formatTemp}
              />
            ))}
          </ListGroup>
          <Button label="Done" onPress={close} />
        </Sheet>
      )}
    </Row>
  );
}

import type { Home, Prediction } from '@roomtide/core/contract';
import { coldLeadMinutes } from '@roomtide/core/thermal';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Card, IconTile, Row, Stack, Text } from '../../components';
import { SEASONS } from '../../format';
import { leadSentence, type ShownForecast } from './weather-words';

const RULE = 'The low of the next 12 hours decides: 30 min below 0°, 60 min below −10°.';

interface ColdLeadCardProps {
  home: Home;
  prediction: Prediction;
  forecast: ShownForecast;
}

function verdict({
  home,
  prediction,
  forecast,
}: ColdLeadCardProps): [title: string, detail: string] {
  if (home.systemMode === 'cooling') {
    return ['Prediction rests while cooling', 'Its early start is for frost.'];
  }
  if (prediction.rooms.every(({ next }) => !next)) {
    return ['Nothing to start early', 'No room goes from eco to comfort in the next 24 hours.'];
  }
  if (prediction.leadMinutes > 0) return [leadSentence(prediction), RULE];
  const wouldBe = prediction.enabled ? 0 : coldLeadMinutes(forecast.low.tempC);
  return [
    wouldBe > 0
      ? `Prediction would start heating ${wouldBe} min early`
      : 'No frost, so no early start for the cold',
    RULE,
  ];
}

export function ColdLeadCard(props: ColdLeadCardProps): ReactNode {
  const [title, detail] = verdict(props);
  const { icon, tone } =
    props.prediction.leadMinutes > 0 ? SEASONS.heating : ({ icon: Clock, tone: 'muted' } as const);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

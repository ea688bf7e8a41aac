import { useRoute } from '@react-navigation/native';
import type { Costs, Home } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useCosts } from '../../api/costs';
import { BackHeader, QueryView, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { withHome } from '../no-home/withHome';

export interface CostsProps {
  home: Home;
  costs: Costs;
}

type CostsScreenName = 'EnergyUse' | 'Meter' | 'Prices' | 'RoomSizes';

/** An inner screen about one season's costs. It opens on the answer that the tab has cached. */
export function costsScreen(
  title: string,
  Content: (props: CostsProps) => ReactNode,
): () => ReactNode {
  const ForHome = withHome(function CostsOfHome({ home }: { home: Home }) {
    const route = useRoute<ScreenProps<CostsScreenName>['route']>();
    return (
      <Screen header={<BackHeader title={title} />}>
        <QueryView query={useCosts(home.id, route.params.season)}>
          {(costs) => <Content home={home} costs={costs} />}
        </QueryView>
      </Screen>
    );
  });
  return function CostsScreen() {
    return <ForHome />;
  };
}

import type { Costs, Home, SystemMode } from '@roomtide/core/contract';
import type { ComponentType, ReactNode } from 'react';
import { useCosts } from '../../api/costs';
import { BackHeader, QueryView, Screen } from '../../components';
import { withHome } from '../no-home/withHome';

export interface CostsProps {
  home: Home;
  costs: Costs;
}

interface RouteProps {
  route: { params: { season: SystemMode } };
}

/** An inner screen about one season's costs. It opens on the answer that the tab has cached. */
export function costsScreen(
  title: string,
  Content: (props: CostsProps) => ReactNode,
): ComponentType<RouteProps> {
  return withHome(function CostsScreen({ home, route }: RouteProps & { home: Home }) {
    return (
      <Screen header={<BackHeader title={title} />}>
        <QueryView query={useCosts(home.id, route.params.season)}>
          {(costs) => <Content home={home} costs={costs} />}
        </QueryView>
      </Screen>
    );
  });
}

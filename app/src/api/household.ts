import type { Home, Household, ReceivedInvitation } from '@roomtide/core/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { updateCached } from './cache';
import { request } from './client';
import { forgetHome, homesKey, showNewHome } from './homes';
import { accessKey, homeKey } from './keys';

/** Takes the address, or the id of the invitation or member. */
export type HouseholdChange = UseMutationResult<Household, Error, string>;

const invitationsKey = accessKey('invitations');

export function useHousehold(homeId: string): UseQueryResult<Household> {
  return useQuery({
    queryKey: homeKey(homeId, 'household'),
    queryFn: () => request('getHousehold', { params: { id: homeId } }),
  });
}

function useHouseholdChange(
  homeId: string,
  mutationFn: (subject: string) => Promise<Household>,
): HouseholdChange {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(household) {
      updateCached(client, homeKey(homeId, 'household'), () => household);
      // The user's own role may have changed.
      void client.invalidateQueries({ queryKey: homesKey });
    },
  });
}

export function useInvite(id: string): HouseholdChange {
  return useHouseholdChange(id, (email) => request('invite', { params: { id }, body: { email } }));
}

export function useWithdrawInvitation(id: string): HouseholdChange {
  return useHouseholdChange(id, (invitationId) =>
    request('withdrawInvitation', { params: { id, invitationId } }),
  );
}

export function useRemoveMember(id: string): HouseholdChange {
  return useHouseholdChange(id, (userId) => request('removeMember', { params: { id, userId } }));
}

export function useTransferHome(id: string): HouseholdChange {
  return useHouseholdChange(id, (userId) =>
    request('transferHome', { params: { id }, body: { userId } }),
  );
}

export function useLeaveHome(id: string): UseMutationResult<unknown, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => request('leaveHome', { params: { id } }),
    onSuccess: () => forgetHome(client, id),
  });
}

export function useReceivedInvitations(): ReceivedInvitation[] {
  return (
    useQuery({ queryKey: invitationsKey, queryFn: () => request('listInvitations') }).data ?? []
  );
}

export function useAcceptInvitation(id: string): UseMutationResult<Home, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => request('acceptInvitation', { params: { id } }),
    onSuccess: (home) => showNewHome(client, home),
    onSettled: () => client.invalidateQueries({ queryKey: invitationsKey }),
  });
}

export function useDeclineInvitation(id: string): UseMutationResult<unknown, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => request('declineInvitation', { params: { id } }),
    onSettled: () => client.invalidateQueries({ queryKey: invitationsKey }),
  });
}

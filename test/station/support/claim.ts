/** Adds the home of a connected station to a new account, in Berlin. */
export async function claimHome(server, { serial, pairingCode }) {
  const owner = await server.signIn();
  const { home, rooms } = await owner.ok('claimHome', {
    body: { name: 'Elm Street', serial, pairingCode, timezone: 'Europe/Berlin' },
  });
  const params = { id: home.id };
  const roomId = rooms[0].id;
  return {
    owner,
    params,
    roomId,
    readRoom: async () => (await owner.ok('listRooms', { params }))[0],
    setTarget: (body) => owner.ok('setTarget', { params: { id: roomId }, body }),
    async notified(type) {
      const { items } = await owner.ok('listNotifications');
      return items.filter((notification) => notification.type === type);
    },
  };
}

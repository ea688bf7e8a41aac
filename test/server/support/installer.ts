import { startServer } from './test-server';

/** A claimed home, with the two ways into its installer mode. */
export async function serviceableHome() {
  const server = await startServer();
  const house = await server.addHome({ owner: await server.signIn('anna@example.com') });
  const { owner, params, station, home } = house;
  const enterPin = (pin = station.credentials.installerPin) =>
    owner.call('enterInstallerMode', { params, body: { pin } });
  const createGrant = (hours = 2) => owner.ok('createGrant', { params, body: { hours } });
  const enterCode = (who, code) =>
    who.call('acceptGrant', { body: { serial: home.stationSerial, code } });

  return {
    server,
    ...house,
    enterPin,
    createGrant,
    enterCode,
    async admitInstaller(hours?) {
      const installer = await server.signIn('ivo@example.com');
      const grant = await createGrant(hours);
      const { body: installation } = await enterCode(installer, grant.code).expect(200);
      return { installer, grant, installation };
    },
    /** The texts of one type in someone's inbox, oldest first. */
    inbox: async (type, who = owner) =>
      (await who.ok('listNotifications')).items
        .filter((item) => item.type === type)
        .map(({ body }) => body)
        .reverse(),
  };
}

export const otherThan = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');

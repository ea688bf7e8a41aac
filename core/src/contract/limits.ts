export const LIMITS = {
  messageBytes: 256 * 1024,
  nameLength: 60,
  channelsPerHome: 12,
  devicesPerHome: 64,
  roomsPerHome: 12,
  schedulesPerHome: 50,
  membersPerHome: 20,
  homesPerUser: 20,
  minTarget: 5,
  maxTarget: 30,
  targetStep: 0.5,
  maxHoldHours: 24,
} as const;

/** How long a target command waits for the station before it is withdrawn. */
export const COMMAND_TIMEOUT_MS = 15_000;

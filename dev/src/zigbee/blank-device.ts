import { Zcl } from 'zigbee-herdsman';
import type { KeyValueAny, Zh } from 'zigbee-herdsman-converters/lib/types';

type CustomClusters = NonNullable<Parameters<typeof Zcl.Utils.getCluster>[2]>;
type Options = { manufacturerCode?: number } | undefined;

/** A Zigbee message from a device. */
export interface Frame {
  endpoint: Endpoint;
  cluster: string;
  type: 'attributeReport' | 'readResponse' | 'commandDataReport' | 'commandDataResponse';
  data: KeyValueAny;
}

const ENDPOINT_IDS = [...Array.from({ length: 20 }, (_, index) => index + 1), 232];
const WOOX_VALVE = '_TZE200_wnvhlcgl';

const asSent = (value: unknown): unknown => (typeof value === 'boolean' ? Number(value) : value);

/** Its converter writes "go off" as 0x20 and "come on" as 0x10, and reads 0x10 as "is off". */
function eurotronicFlags(written: number): number {
  return (written & ~0x30) | ((written & 0x20) >> 1);
}

/** Woox's converter writes tenths of a degree to one data point, and reads halves from another. */
function wooxPoint(point: KeyValueAny): KeyValueAny {
  if (point.dp !== 119) return point;
  return {
    ...point,
    dp: 16,
    data: Buffer.from([0, 0, 0, Buffer.from(point.data).readInt32BE() / 5]),
  };
}

/** The converters tell endpoints and devices apart by the names of their classes. */
class Endpoint {
  /** By cluster, and then by attribute or Tuya data point. */
  readonly memory: Record<string, KeyValueAny> = {};
  readonly inputClusters = [];
  readonly clusters = {};
  readonly binds = [];
  readonly configuredReportings = [];

  constructor(
    readonly ID: number,
    private readonly device: Device,
  ) {}

  get deviceIeeeAddress(): string {
    return this.device.ieeeAddr;
  }

  getDevice = (): Device => this.device;
  supportsInputCluster = (): boolean => true;
  supportsOutputCluster = (): boolean => true;
  getInputClusters = (): never[] => [];
  getOutputClusters = (): never[] => [];
  save = (): void => {};
  bind = async (): Promise<void> => {};
  configureReporting = async (): Promise<void> => {};
  report = this.write;

  getClusterAttributeValue(cluster: string, attribute: string): unknown {
    return this.memory[cluster]?.[attribute] ?? null;
  }

  saveClusterAttributeKeyValue(cluster: string, values: KeyValueAny): void {
    Object.assign((this.memory[cluster] ??= {}), values);
  }

  async write(clusterKey: string | number, values: KeyValueAny, options?: Options): Promise<void> {
    const { cluster, nameOf } = this.namesIn(clusterKey, options);
    const data = Object.fromEntries(
      Object.entries(values).map(([key, value]) => [nameOf(key), asSent(value?.value ?? value)]),
    );
    if ('hostFlags' in data) data.hostFlags = eurotronicFlags(Number(data.hostFlags));
    this.saveClusterAttributeKeyValue(cluster, data);
    this.device.frames.push({ endpoint: this, cluster, type: 'attributeReport', data });
  }

  async read(clusterKey: string | number, keys: unknown[], options?: Options): Promise<object> {
    const { cluster, nameOf } = this.namesIn(clusterKey, options);
    const names = keys.map((key) => nameOf(String(key)));
    const held = Object.entries(this.memory[cluster] ?? {});
    const data = Object.fromEntries(held.filter(([name]) => names.includes(name)));
    this.device.frames.push({ endpoint: this, cluster, type: 'readResponse', data });
    return data;
  }

  async command(cluster: string, command: string, payload: KeyValueAny): Promise<void> {
    if (cluster === 'genOnOff') {
      const onTime = payload.ontime ?? 0;
      return this.write(cluster, { onOff: Number(command !== 'off'), onTime });
    }
    if (command === 'danfossSetpointCommand') {
      return this.write(cluster, { occupiedHeatingSetpoint: payload.setpoint });
    }
    for (const sent of payload.dpValues ?? []) {
      const point = this.device.manufacturerName === WOOX_VALVE ? wooxPoint(sent) : sent;
      this.saveClusterAttributeKeyValue(cluster, { [point.dp]: point });
      for (const type of ['commandDataResponse', 'commandDataReport'] as const) {
        this.device.frames.push({ endpoint: this, cluster, type, data: { dpValues: [point] } });
      }
    }
  }

  private namesIn(
    key: string | number,
    options: Options,
  ): { cluster: string; nameOf(attribute: string): string } {
    const maker = options?.manufacturerCode;
    const cluster = Zcl.Utils.getCluster(key, maker, this.device.customClusters);
    const nameOf = (attribute: string): string =>
      Zcl.Utils.getClusterAttribute(cluster, Number(attribute), maker)?.name ?? attribute;
    return { cluster: cluster.name, nameOf };
  }
}

/** A Zigbee device without a mind of its own: it keeps what is written to it, and reports that. */
class Device {
  readonly endpoints = ENDPOINT_IDS.map((id) => new Endpoint(id, this));
  readonly customClusters: CustomClusters = {};
  readonly meta = {};
  /** What it has said and nobody has taken yet. */
  readonly frames: Frame[] = [];

  constructor(
    readonly ieeeAddr: string,
    readonly modelID: string,
    readonly manufacturerName: string,
  ) {}

  /** It has what converters use of zigbee-herdsman's class. */
  get asHerdsman(): Zh.Device {
    return this as unknown as Zh.Device;
  }

  save = (): void => {};

  getEndpoint(id: number): Endpoint {
    const known = this.endpoints.find(({ ID }) => ID === id);
    const endpoint = known ?? new Endpoint(id, this);
    if (!known) this.endpoints.push(endpoint);
    return endpoint;
  }

  addCustomCluster(name: string, cluster: CustomClusters[string]): void {
    const base = this.customClusters[name] ?? (Zcl.Utils.isClusterName(name) && Zcl.Clusters[name]);
    const attributes = { ...(base && base.attributes), ...cluster.attributes };
    this.customClusters[name] = { ...cluster, attributes };
  }
}

export { Device as BlankDevice };

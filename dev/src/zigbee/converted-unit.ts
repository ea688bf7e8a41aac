import type { Definition, Tz } from 'zigbee-herdsman-converters';
import type { KeyValueAny } from 'zigbee-herdsman-converters/lib/types';
import type { BlankDevice, Frame } from './blank-device';

let sequenceNumber = 0;

/** A blank device behind its definition's own converters, which are called as Zigbee2MQTT does. */
export class ConvertedUnit {
  /** Zigbee2MQTT's cache, which holds its echoes of commands too. */
  readonly cache: KeyValueAny = {};
  /** Only what the converters have read back from the device's memory. */
  readonly reported: KeyValueAny = {};
  readonly errors: string[] = [];
  onState: (state: KeyValueAny) => void = () => {};

  constructor(
    private readonly definition: Definition,
    private readonly device: BlankDevice,
  ) {}

  /** A definition adds its maker's clusters when Zigbee2MQTT starts. Stopping ends its polling. */
  async start(): Promise<void> {
    const { definition, cache: state } = this;
    const { asHerdsman: device, ieeeAddr } = this.device;
    const data = { device, state, options: {}, deviceExposesChanged: () => {} };
    await definition.onEvent?.({ type: 'start', data });
    await definition.onEvent?.({ type: 'stop', data: { ieeeAddr } });
  }

  /** Takes a message on the `set` or `get` topic. */
  async receive(verb: string, message: KeyValueAny, topicEndpoint?: string): Promise<void> {
    const used: [Tz.Converter, unknown][] = [];
    const echo: KeyValueAny = {};
    for (const [property, value] of Object.entries(message)) {
      const { key, endpointName, endpoint } = this.addressee(property, topicEndpoint);
      const converter = this.definition.toZigbee.find(
        (it) =>
          (!it.key || it.key.includes(key)) &&
          (!it.endpoints || it.endpoints.includes(endpointName ?? '')),
      );
      if (used.some((it) => it[0] === converter && it[1] === endpoint)) continue;
      try {
        const meta = this.metaFor(message, endpointName);
        if (verb === 'get' && converter?.convertGet) {
          await converter.convertGet(endpoint, key, meta);
        } else if (verb === 'set' && converter?.convertSet) {
          used.push([converter, endpoint]);
          const result = await converter.convertSet(endpoint, key, value, meta);
          for (const [name, shown] of Object.entries(result?.state ?? {})) {
            echo[endpointName ? `${name}_${endpointName}` : name] = shown;
          }
        } else throw new Error('no converter');
      } catch (error) {
        this.errors.push(`${verb} ${property}: ${error instanceof Error ? error.message : error}`);
      }
    }
    this.publish(echo);
    for (const frame of this.device.frames.splice(0)) await this.decode(frame);
  }

  publish(news: KeyValueAny): void {
    if (Object.keys(news).length > 0) this.onState({ ...Object.assign(this.cache, news) });
  }

  private addressee(
    property: string,
    topicEndpoint: string | undefined,
  ): {
    key: string;
    endpointName: string | undefined;
    endpoint: Parameters<NonNullable<Tz.Converter['convertGet']>>[0];
  } {
    const device = this.device.asHerdsman;
    const { default: first = 1, ...named } = this.definition.endpoint?.(device) ?? {};
    const [, key = property, endpointName = topicEndpoint] =
      new RegExp(`^(.*?)_(${Object.keys(named).join('|')})$`).exec(property) ?? [];
    const endpoint = device.getEndpoint(
      Number(endpointName) || (named[endpointName ?? ''] ?? first),
    );
    if (!endpoint) throw new Error(`No endpoint for ${property}`);
    return { key, endpointName, endpoint };
  }

  private metaFor(message: KeyValueAny, endpointName: string | undefined): Tz.Meta {
    const bare = (key: string): string =>
      endpointName && key.endsWith(endpointName) ? key.slice(0, -endpointName.length - 1) : key;
    return {
      message: Object.fromEntries(Object.entries(message).map(([key, it]) => [bare(key), it])),
      endpoint_name: endpointName,
      device: this.device.asHerdsman,
      mapped: this.definition,
      options: {},
      state: this.cache,
      publish: (news) => this.publish(news),
      deviceExposesChanged: () => {},
    };
  }

  private async decode(frame: Frame): Promise<void> {
    const { definition, cache: state } = this;
    const device = this.device.asHerdsman;
    const message = { ...frame, device, meta: { zclTransactionSequenceNumber: ++sequenceNumber } };
    const meta = { device, state, deviceExposesChanged: () => {} };
    const news: KeyValueAny = {};
    const take = (more: unknown): void => void Object.assign(news, more);
    for (const { cluster, type, convert } of definition.fromZigbee) {
      if (cluster !== frame.cluster || ![type].flat().includes(frame.type)) continue;
      try {
        take(await convert(definition, message as never, take, {}, meta));
      } catch {
        // Zigbee2MQTT too goes on with the next converter.
      }
    }
    Object.assign(this.reported, news);
    this.publish(news);
  }
}

import { isDeepStrictEqual } from 'node:util';
import { MAX_FOUND_DEVICES, type FoundDevice } from '@roomtide/core/contract';
import type { ChannelSettings } from '../settings';
import type { MessageBus } from './bus';
import { Device } from './device';
import { describe, profilesOf } from './discovery';
import type { ListedUnit } from './payloads';
import type { Profile } from './profile';
import { quirkOf } from './quirks';
import { Unit } from './unit';
import { profileByHand, wire } from './wiring';

/** Who is on the Zigbee network, by Zigbee2MQTT's list and the channels of the settings file. */
export class Network {
  found: readonly FoundDevice[] = [];
  devices = new Map<string, Device>();
  private listed: ListedUnit[] | null = null;
  private groups: string[] | null = null;
  private byName = new Map<string, Unit>();
  private byAddress = new Map<string, Unit>();
  private members = new Map<Unit, Device[]>();

  constructor(
    private readonly channels: readonly ChannelSettings[],
    private readonly bus: MessageBus,
    now: number,
  ) {
    this.update({}, now);
  }

  get isListed(): boolean {
    return this.listed !== null;
  }

  unitNamed(name: string): Unit | undefined {
    return this.byName.get(name);
  }

  unitAt(address: string): Unit | undefined {
    return this.byAddress.get(address);
  }

  devicesOf(unit: Unit): Device[] {
    return this.members.get(unit) ?? [];
  }

  /** Keeps what is known of each unit and device that stays. Tells whether `found` has changed. */
  update(news: { listed?: ListedUnit[]; groups?: string[] }, now: number): boolean {
    this.listed = news.listed ?? this.listed;
    this.groups = news.groups ?? this.groups;
    const before = { devices: this.devices, byName: this.byName, byAddress: this.byAddress };
    const addressed = new Set(before.byAddress.values());
    this.devices = new Map();
    this.byName = new Map();
    this.byAddress = new Map();
    this.members = new Map();

    const channelsOf = (name: string): ChannelSettings[] =>
      this.channels.filter(({ device }) => device === name);
    const unlisted = (name: string): Unit => {
      const unit = before.byName.get(name);
      return unit && !addressed.has(unit) ? unit : new Unit(name, now, this.bus);
    };

    for (const entry of this.listed ?? []) {
      const { ieee_address: address, friendly_name: name } = entry;
      const unit = before.byAddress.get(address) ?? unlisted(name);
      unit.name = name;
      unit.hasEndpointTopics = quirkOf(entry.definition?.model ?? '').endpointTopics ?? false;
      this.byAddress.set(address, unit);
      this.add(unit, wire(address, profilesOf(entry), channelsOf(name)), before.devices, now);
    }
    for (const { device: name } of this.channels) {
      if (this.byName.has(name)) continue;
      const unit = unlisted(name);
      // Any other name was a device's that has since been renamed or removed.
      if (!this.listed || (this.groups?.includes(name) ?? true) || unit.state) {
        this.add(unit, channelsOf(name).map(profileByHand), before.devices, now);
      }
    }

    const found = [...this.devices.values()]
      .map(({ profile }) => describe(profile))
      .sort((a, b) => Number(a.kind === 'unusable') - Number(b.kind === 'unusable'))
      .slice(0, MAX_FOUND_DEVICES);
    if (isDeepStrictEqual(found, this.found)) return false;
    this.found = found;
    return true;
  }

  private add(unit: Unit, profiles: Profile[], known: Map<string, Device>, now: number): void {
    const devices = profiles.map((profile) => {
      const device = known.get(profile.id);
      const { name, wired } = profile;
      if (!device || !isDeepStrictEqual({ ...device.profile, name, wired }, profile)) {
        return new Device(profile, unit, now);
      }
      device.profile = profile;
      return device;
    });
    this.byName.set(unit.name, unit);
    this.members.set(unit, devices);
    for (const device of devices) this.devices.set(device.profile.id, device);
  }
}

export interface BusListener {
  /** Whether the broker can be reached. Retained messages follow each `true`. */
  connected(up: boolean): void;
  message(topic: string, payload: unknown, retained: boolean): void;
}

/** Carries Zigbee2MQTT's messages. Topics lack the base topic, and payloads are parsed JSON. */
export interface MessageBus {
  /** Answers may arrive before this returns. */
  publish(topic: string, payload: object): void;
  /** Hears every topic. */
  subscribe(listener: BusListener): void;
}

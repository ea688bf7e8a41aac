/** Something that the developer must put right. Its one-line message says how. */
export class Obstacle extends Error {}

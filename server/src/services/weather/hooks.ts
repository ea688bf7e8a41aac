// What plans, reports and a home's details call on.
export { locationChanged } from './cache';
export { reviseEarlyStarts } from './early-starts';
export { outdoorLookup } from './outdoor-lookup';

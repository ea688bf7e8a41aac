export { AT_REST, regulate, regulationSchema, type Regulation } from './regulator';
export { simulate } from './simulate';
export { LOOKAHEAD, type Situation } from './situation';

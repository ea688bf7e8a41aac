export { AT_REST, regulate, regulationSchema, type Regulation } from './regulator';
export { LOOKAHEAD, type Situation } from './situation';

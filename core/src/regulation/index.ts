export { AT_REST, regulate, regulationSchema, type Regulation } from './regulator';
export { simulate } from './simulate';

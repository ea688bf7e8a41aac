export { AT_REST, regulate, regulationSchema } from './regulator';
export { simulate } from './simulate';

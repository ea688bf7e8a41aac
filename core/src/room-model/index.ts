export { copyOf, expectedRate, glide, timeStepOf, type Course } from './course';
export { learn } from './learning';
export { copyOfModel, newRoomModel, roomModelSchema, type RoomModel } from './model';
export * from './outside';
export * from './response';
export { isNews } from './sensor';

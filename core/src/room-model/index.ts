export { copyOf, expectedRate, glide, spanOf, type Course } from './course';
export { learn } from './learning';
export { copyOfModel, newRoomModel, roomModelSchema, type RoomModel } from './model';
export * from './outside';
export * from './response';
export { isNews } from './sensor';

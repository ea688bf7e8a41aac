import { studySeason } from '@roomtide/core/insights';
import { atOnce } from '@roomtide/dev/run/at-once';
import { recordedRoom } from '@roomtide/dev/run/recorded-room';
import { TODAY, ZONE } from './lived-room';

export const roomId = (index) => `00000000-0000-4000-8000-00000000000${index}`;

export const roomsOf = (...lived) =>
  lived.map((readings, index) => recordedRoom({ id: roomId(index), readings }, ZONE));

export const studyOf = (...lived) =>
  atOnce(studySeason(roomsOf(...lived), lived[0][0].systemMode, TODAY));

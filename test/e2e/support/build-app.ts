export { exportWebApp as default } from '@roomtide/dev/web/export';

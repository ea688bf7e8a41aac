import { exportWebApp } from '@roomtide/dev/web/export';
import prepare from '../../prepare';

export default async function buildApp() {
  await prepare();
  await exportWebApp();
}

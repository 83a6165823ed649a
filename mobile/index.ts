import { registerApp } from './src/registerApp';
import { deviceServices } from './src/services/deviceServices';
import { registerNotificationTask } from './src/sync/notifications/backgroundTask';
import { socketPushGateway } from './src/sync/notifications/socketPushGateway';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');
}

registerApp({ ...deviceServices, apiUrl, pushGateway: socketPushGateway });
registerNotificationTask();

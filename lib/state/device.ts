/** What routes need of the phone itself. */
export { appInfo } from '@/lib/device/appInfo';
export { onNotificationTap } from '@/lib/device/notifications';
export { openSystemSettings } from '@/lib/device/systemSettings';

import type {Notifications, ScheduledNotification} from '@services/services';

export class FakeNotifications implements Notifications {
  scheduled: ScheduledNotification[] = [];
  isPermissionGranted = false;
  /** The user's answer to the permission request. */
  grantsPermission = true;
  permissionRequestCount = 0;
  settingsOpenCount = 0;

  hasPermission = async (): Promise<boolean> => this.isPermissionGranted;

  requestPermission = async (): Promise<boolean> => {
    this.permissionRequestCount += 1;
    this.isPermissionGranted ||= this.grantsPermission;
    return this.isPermissionGranted;
  };

  openSystemSettings = async (): Promise<void> => {
    this.settingsOpenCount += 1;
  };

  schedule = async (notification: ScheduledNotification): Promise<void> => {
    await this.cancel(notification.id);
    this.scheduled.push(notification);
  };

  cancel = async (id: string): Promise<void> => {
    this.scheduled = this.scheduled.filter(other => other.id !== id);
  };
}

export interface PassServices {
  push: { cancelAllReminders(): Promise<void> };
}

import type { ScreenReader } from '@/types/services';

export class FakeScreenReader implements ScreenReader {
  readonly announcements: string[] = [];
  private readonly listeners = new Set<(isEnabled: boolean) => void>();
  private isEnabled = false;

  observeEnabled(listener: (isEnabled: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isEnabled);
    return () => void this.listeners.delete(listener);
  }

  announceMessage(message: string) {
    this.announcements.push(message);
  }

  setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
    this.listeners.forEach((listener) => listener(isEnabled));
  }
}

import type {Connectivity} from '@services/services';

type Listener = (isOnline: boolean) => void;

export class FakeConnectivity implements Connectivity {
  private readonly listeners = new Set<Listener>();

  constructor(public isOnline = true) {}

  subscribe = (listener: Listener): (() => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => {
      this.listeners.delete(listener);
    };
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}

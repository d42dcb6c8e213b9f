import { device as mockDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () => ({
  async getItem(key) {
    if (mockDevice.unreadable.has(key)) throw new Error('Read failed');
    return mockDevice.stored.get(key) ?? null;
  },
  async setItem(key, value) {
    if (mockDevice.isDiskFull) throw new Error('Disk full');
    mockDevice.writes.push(key);
    mockDevice.stored.set(key, value);
  },
}));

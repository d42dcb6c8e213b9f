import { device as mockDevice, sizeOf as mockSizeOf } from './device';

jest.mock('@react-native-async-storage/async-storage', () => {
  const ANDROID_LARGEST_READ = 2 * 1024 * 1024;

  function record(key) {
    if (mockDevice.isDiskFull) throw new Error('Disk full');
    mockDevice.writes.push(key);
  }

  return {
    getAllKeys: async () => [...mockDevice.stored.keys()],
    async getItem(key) {
      const value = mockDevice.stored.get(key) ?? null;
      const isTooBig = Buffer.byteLength(value ?? '') > ANDROID_LARGEST_READ;
      if (isTooBig || mockDevice.unreadable.has(key)) throw new Error('Read failed');
      return value;
    },
    async setItem(key, value) {
      const { capacity, stored } = mockDevice;
      if (capacity && mockSizeOf(new Map(stored).set(key, value)) > capacity) {
        throw new Error('Out of space');
      }
      record(key);
      mockDevice.stored.set(key, value);
      mockDevice.unreadable.delete(key);
    },
    async removeItem(key) {
      record(key);
      mockDevice.stored.delete(key);
    },
  };
});

import { providerReply } from './providerReply';

function freshDevice() {
  return {
    locale: { languageTag: 'en-US', decimalSeparator: '.', digitGroupingSeparator: ',' },
    stored: new Map(),
    writes: [],
    unreadable: new Set(),
    isDiskFull: false,
    /** The most that `sizeOf(stored)` may reach. */
    capacity: null,
    isConnected: true,
    connectionListeners: new Set(),
    appStateListeners: new Set(),
    motionListeners: new Set(),
    screenReaderListeners: new Set(),
    isScreenReaderOn: false,
    voices: [{ identifier: 'en-us-x-sfg-local', language: 'en-US' }],
    reply: async () => ({ status: 200, text: async () => JSON.stringify(providerReply()) }),
    sound: { seekTo: jest.fn(async () => {}), play: jest.fn(), release: jest.fn() },
  };
}

/** The phone beneath the app: its storage, connection and settings. */
export const device = freshDevice();

export const resetDevice = () => Object.assign(device, freshDevice());

export const sizeOf = (stored) => [...stored].flat().join('').length;

import Config from 'react-native-config';
import { describe, expect, it, vi } from 'vitest';
import { getApiUrl } from './apiUrl';

vi.mock('react-native-config', () => ({ default: {} }));

describe('getApiUrl', () => {
  it('accepts https in a release build', () => {
    Config.API_URL = 'https://vigenta.example.com';

    expect(getApiUrl({ allowHttp: false })).toBe('https://vigenta.example.com');
  });

  it('refuses http in a release build', () => {
    Config.API_URL = 'http://vigenta.example.com';

    expect(() => getApiUrl({ allowHttp: false })).toThrow('API_URL must start with https://');
  });

  it('accepts http in a debug build', () => {
    Config.API_URL = 'http://localhost:3000';

    expect(getApiUrl({ allowHttp: true })).toBe('http://localhost:3000');
  });

  it('names the settings file when API_URL is missing', () => {
    Config.API_URL = undefined;

    expect(() => getApiUrl({ allowHttp: true })).toThrow('.env.app');
  });
});

import Config from 'react-native-config';

export function getApiUrl({ allowHttp }: { allowHttp: boolean }): string {
  const apiUrl = Config.API_URL;
  if (!apiUrl) {
    throw new Error('API_URL is not set. Copy .env.app.example to .env.app and rebuild the app.');
  }
  const prefixes = allowHttp ? ['https://', 'http://'] : ['https://'];
  if (!prefixes.some((prefix) => apiUrl.startsWith(prefix))) {
    throw new Error(`API_URL must start with ${prefixes.join(' or ')}, but is "${apiUrl}".`);
  }
  return apiUrl;
}

import { transformSync } from '@babel/core';

function inlineApiUrl(apiUrl: string, envName: string) {
  jest.replaceProperty(process, 'env', { ...process.env, PRITCHEL_API_URL: apiUrl });
  const options = { configFile: false, envName, plugins: ['./scripts/inline-api-url.js'] };
  return transformSync('connect(process.env.PRITCHEL_API_URL);', options)?.code;
}

afterEach(() => jest.restoreAllMocks());

test('a debug build defaults to the local API', () => {
  expect(inlineApiUrl('', 'development')).toBe('connect("http://localhost:8000");');
});

test('a debug build accepts an HTTP address', () => {
  expect(inlineApiUrl('http://laptop.local:8000', 'development')).toBe('connect("http://laptop.local:8000");');
});

test('a release build inlines an HTTPS address without its trailing slash', () => {
  expect(inlineApiUrl('https://api.example.com/', 'production')).toBe('connect("https://api.example.com");');
});

test.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a release build fails with the address "%s"',
  (apiUrl) => {
    expect(() => inlineApiUrl(apiUrl, 'production')).toThrow('PRITCHEL_API_URL must be an https:// URL');
  },
);

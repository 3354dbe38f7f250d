import { NativeModules } from 'react-native';

import { getAppConfig } from './config';

function setEnvironment(variables) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:8000'],
  [
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:8000',
  ],
  ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:8000'],
  ['http://[fd00::20]:8081/index.bundle', 'http://[fd00::20]:8000'],
  ['file:///Placard.app/main.jsbundle', 'http://localhost:8000'],
  [null, 'http://localhost:8000'],
])(
  'without PLACARD_API_URL, a bundle from %s uses %s',
  (scriptURL, expected) => {
    setEnvironment({});
    jest
      .spyOn(NativeModules.SourceCode, 'getConstants')
      .mockReturnValue({ scriptURL });

    expect(getAppConfig().apiBaseUrl).toBe(expected);
  },
);

test('uses PLACARD_API_URL for the API and for links', () => {
  setEnvironment({ PLACARD_API_URL: 'https://placard.example' });

  expect(getAppConfig()).toMatchObject({
    apiBaseUrl: 'https://placard.example',
    linkBaseUrl: 'https://placard.example',
  });
});

test('uses PLACARD_LINK_URL for links only, and removes trailing slashes', () => {
  setEnvironment({
    PLACARD_API_URL: 'https://api.placard.example/v1/',
    PLACARD_LINK_URL: 'https://placard.example/',
  });

  expect(getAppConfig()).toMatchObject({
    apiBaseUrl: 'https://api.placard.example/v1',
    linkBaseUrl: 'https://placard.example',
  });
});

test('treats empty variables as unset', () => {
  setEnvironment({ PLACARD_API_URL: '', PLACARD_LINK_URL: '' });

  expect(getAppConfig().linkBaseUrl).toBe('http://localhost:8000');
});

const { withBuildConfig } = require('./build-config');

const TRANSFORM_OPTIONS = { transform: { inlineRequires: true } };
const BASE_CONFIG = {
  cacheVersion: '1.0',
  transformer: { getTransformOptions: async () => TRANSFORM_OPTIONS },
};

function startBundle(environment, { dev = false } = {}) {
  const { transformer } = withBuildConfig(BASE_CONFIG, environment);
  return transformer.getTransformOptions(['index.js'], { dev });
}

describe('debug bundle', () => {
  test.each([undefined, 'http://192.168.1.20:8000'])(
    'accepts PLACARD_API_URL=%s',
    async url => {
      await expect(
        startBundle({ PLACARD_API_URL: url }, { dev: true }),
      ).resolves.toBe(TRANSFORM_OPTIONS);
    },
  );
});

describe('release bundle', () => {
  test.each([
    { PLACARD_API_URL: 'https://placard.example' },
    { PLACARD_API_URL: 'https://placard.example/', PLACARD_LINK_URL: '' },
    {
      PLACARD_API_URL: 'https://api.placard.example:8443/v1',
      PLACARD_LINK_URL: 'https://placard.example',
    },
  ])('accepts %j', async environment => {
    await expect(startBundle(environment)).resolves.toBe(TRANSFORM_OPTIONS);
  });

  test.each([
    undefined,
    '',
    'http://placard.example',
    'placard.example',
    'https://',
    'https://placard.example ',
    'https://Placard.example',
    'https://user:password@placard.example',
    'https://placard.example/?key=1',
  ])('rejects PLACARD_API_URL=%j', async url => {
    await expect(startBundle({ PLACARD_API_URL: url })).rejects.toThrow(
      /requires PLACARD_API_URL/,
    );
  });

  test.each([
    'http://placard.example',
    'https://placard.example:8443',
    'https://placard.example/app',
  ])('rejects PLACARD_LINK_URL=%j', async url => {
    await expect(
      startBundle({
        PLACARD_API_URL: 'https://api.placard.example',
        PLACARD_LINK_URL: url,
      }),
    ).rejects.toThrow(/requires PLACARD_LINK_URL/);
  });

  test('requires PLACARD_LINK_URL when PLACARD_API_URL has a path', async () => {
    await expect(
      startBundle({ PLACARD_API_URL: 'https://placard.example/v1' }),
    ).rejects.toThrow(/requires PLACARD_LINK_URL/);
  });
});

test.each(['PLACARD_API_URL', 'PLACARD_LINK_URL'])(
  'cacheVersion changes with %s',
  name => {
    const first = withBuildConfig(BASE_CONFIG, {
      [name]: 'https://first.example',
    });
    const second = withBuildConfig(BASE_CONFIG, {
      [name]: 'https://second.example',
    });

    expect(first.cacheVersion).not.toBe(second.cacheVersion);
  },
);

// Reads the output of `react-native config` from standard input.

import assert from 'node:assert';
import { json } from 'node:stream/consumers';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: { android: unknown; ios: unknown } }
  >;
}

function assertLinked({ dependencies }: AutolinkingConfig): void {
  assert(
    'birchmark-platform' in dependencies,
    'modules/platform is not linked',
  );
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert(platforms.android, `${name} is not linked on Android`);
    assert(platforms.ios, `${name} is not linked on iOS`);
  }
  console.log(
    `Linked on both platforms: ${Object.keys(dependencies).join(', ')}`,
  );
}

void json(process.stdin).then(config =>
  assertLinked(config as AutolinkingConfig),
);

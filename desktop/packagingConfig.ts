import type { Configuration } from 'electron-builder';

/** Paths are relative to the project root. Signing credentials come from the environment. */
const packagingConfig: Configuration = {
  appId: 'app.birchmark',
  directories: {
    app: 'build/desktop',
    buildResources: 'assets/icon',
    output: 'build/installers',
  },
  icon: 'assets/icon/desktop.png',
  // Returning false leaves out node_modules: the bundles contain every dependency.
  beforeBuild: () => false,
  // The app has no updater.
  publish: null,
  electronFuses: {
    runAsNode: false,
    enableNodeOptionsEnvironmentVariable: false,
    enableNodeCliInspectArguments: false,
    enableEmbeddedAsarIntegrityValidation: true,
    onlyLoadAppFromAsar: true,
    grantFileProtocolExtraPrivileges: false,
    // Changing a fuse invalidates the signature, without which Apple silicon runs nothing.
    resetAdHocDarwinSignature: true,
  },
  mac: {
    category: 'public.app-category.productivity',
    target: { target: 'dmg', arch: 'universal' },
  },
  win: { target: 'nsis' },
  linux: { category: 'Office', target: 'AppImage' },
};

export default packagingConfig;

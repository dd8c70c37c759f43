declare module '*.db' {
  /** The file's id in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}

// Declared so that the project type-checks before `npm run build:content` has run.
declare module '*/content-manifest.json' {
  const manifest: import('@/types/content').ContentManifest;
  export default manifest;
}

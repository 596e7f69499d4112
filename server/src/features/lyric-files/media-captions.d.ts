import 'media-captions';

// The package re-exports its types through extensionless paths, which NodeNext resolution cannot follow.
declare module 'media-captions' {
  export function parseVTTTimestamp(timestamp: string): number | null;
}

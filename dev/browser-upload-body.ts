import type { CreateUploadBody } from '@/lib/api/upload-file';

/** A browser's FormData takes the bytes, where React Native's takes a file URI. */
export const createBrowserUploadBody: CreateUploadBody = async ({ uri, name }) => {
  const body = new FormData();
  body.append('file', await (await fetch(uri)).blob(), name);
  return body;
};

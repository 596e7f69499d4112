import { createNativeUploadBody, UPLOAD_IDLE_TIMEOUT_MS, uploadFile } from './upload-file';

const file = { uri: 'file:///cache/song.flac', name: '歌.flac' };

/** Starts an upload and returns the request object that it drives. */
async function startUpload(byteCount = 10) {
  const request = {
    status: 0,
    response: {},
    upload: { onprogress: jest.fn() },
    onload: jest.fn(),
    open: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(),
  };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => request) });
  const upload = {
    path: '/audio',
    file: { ...file, byteCount },
    maxBytes: 100,
    createBody: createNativeUploadBody,
  };
  const result = uploadFile(upload).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { request, result };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
});
afterEach(() => jest.useRealTimers());

it('gives a file of unknown type the content type that Android requires', async () => {
  const body = (await createNativeUploadBody(file)) as unknown as { getParts: () => unknown[] };

  expect(body.getParts()).toMatchObject([
    { fieldName: 'file', uri: file.uri, headers: { 'content-type': 'application/octet-stream' } },
  ]);
});

it('does not time out while it makes progress', async () => {
  const { request, result } = await startUpload();

  for (const loaded of [1, 2, 3]) {
    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
    request.upload.onprogress({ loaded, total: 3 });
  }
  Object.assign(request, { status: 200, response: { id: 'draft-1' } }).onload();

  expect(await result).toEqual({ id: 'draft-1' });
});

it('aborts when progress stops', async () => {
  const { request, result } = await startUpload();

  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
  expect(request.abort).toHaveBeenCalled();
});

it('refuses a file over maxBytes without sending it', async () => {
  const { request, result } = await startUpload(101);

  expect(await result).toMatchObject({ code: 'file_too_large' });
  expect(request.send).not.toHaveBeenCalled();
});

it('reports the error code of a refusal', async () => {
  const { request, result } = await startUpload();

  Object.assign(request, { status: 422, response: { error: { code: 'audio_corrupt' } } }).onload();

  expect(await result).toMatchObject({ code: 'audio_corrupt', status: 422 });
});

import { randomBytes } from 'node:crypto';
import { utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { extname, join } from 'node:path';

import { parseBuffer } from 'music-metadata';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { createEditorFixture } from '../../../test/editor-fixture.js';
import {
  AUDIO_DURATION_MS,
  createAudio,
  createImage,
  hideFfmpeg,
  listMediaFiles,
  renderMedia,
  truncateFile,
} from '../../../test/media-fixture.js';
import { limits } from '../../limits.js';
import { updateDraftRow } from './draft-rows.js';

const FORMATS = ['m4a', 'mp3', 'wav', 'flac', 'ogg'];

function waitForMediaFiles(server, expected) {
  return vi.waitFor(() => expect(listMediaFiles(server)).toEqual(expected), { timeout: 30_000 });
}

describe('uploading audio', () => {
  it.each(FORMATS)('stores %s as AAC in M4A, whatever its name', async (extension) => {
    const { server, uploadFile, waitForConversion } = await createEditorFixture();

    await uploadFile('audio', createAudio(extension), '../歌.txt').expect(200);

    const { audioUrl, durationMs } = await waitForConversion();
    const { body } = await server.client.get(audioUrl).responseType('blob').expect(200);
    expect((await parseBuffer(body)).format.codec).toBe('MPEG-4/AAC');
    expect(Math.abs(durationMs - AUDIO_DURATION_MS)).toBeLessThan(100);
    await waitForMediaFiles(server, [expect.stringMatching(/\.m4a$/)]);
  });

  it.each(FORMATS)('refuses truncated %s and leaves the disk clean', async (extension) => {
    const { server, uploadFile, waitForConversion } = await createEditorFixture();

    const { body } = await uploadFile('audio', truncateFile(createAudio(extension)));

    const draft = await waitForConversion();
    expect(body.error?.code ?? draft.conversionErrorCode).toBe('audio_corrupt');
    expect(draft.audioUrl).toBeNull();
    await waitForMediaFiles(server, []);
  });

  it('refuses a truncated MP3 that declares no duration', async () => {
    const { uploadFile } = await createEditorFixture();
    const bytes = renderMedia('mp3', ['-f', 'lavfi', '-i', 'sine=duration=5', '-write_xing', '0']);

    const { body } = await uploadFile('audio', bytes.subarray(0, 20_011)).expect(422);

    expect(body.error.code).toBe('audio_corrupt');
  });

  it('removes the previous audio, and keeps the previous artwork, when the song is published again', async () => {
    const { server, uploadFile, completeDraft, publishDraft } = await createEditorFixture();
    await completeDraft();
    await publishDraft();
    await uploadFile('audio', renderMedia('m4a', ['-f', 'lavfi', '-i', 'sine=duration=8']));
    await uploadFile('artwork', await createImage({ background: '#2838c8' }));

    await publishDraft();

    expect(listMediaFiles(server).map(extname).sort()).toEqual(['.jpg', '.jpg', '.m4a']);
  });

  it.each([
    ['text', () => Buffer.from('#EXTM3U\nsong.mp3'), 'audio_unsupported'],
    ['an image', () => createImage(), 'audio_unsupported'],
    ['an empty file', () => Buffer.alloc(0), 'audio_unsupported'],
    ['a silent video', () => renderMedia('mp4', ['-f', 'lavfi', '-i', 'color=duration=1']), 'audio_corrupt'],
    [
      '21 minutes',
      () => renderMedia('flac', ['-f', 'lavfi', '-i', 'anullsrc=r=8000', '-t', '1260']),
      'audio_too_long',
    ],
  ])('refuses %s named .mp3 and keeps the earlier audio', async (_title, createFile, code) => {
    const { server, uploadFile, getDraft } = await createEditorFixture();
    const { body: expectedDraft } = await uploadFile('audio', createAudio('m4a'));

    const { body } = await uploadFile('audio', await createFile(), 'song.mp3').expect(422);

    expect(body.error.code).toBe(code);
    expect(await getDraft()).toEqual(expectedDraft);
    expect(listMediaFiles(server)).toHaveLength(1);
  });

  it('stores AAC in M4A without FFmpeg', async () => {
    const { uploadFile } = await createEditorFixture();
    const audio = createAudio('m4a');
    hideFfmpeg();

    const { body } = await uploadFile('audio', audio).expect(200);

    expect(body).toMatchObject({ isConverting: false, audioUrl: expect.any(String) });
  });

  it('says that another format needs FFmpeg', async () => {
    const { uploadFile, waitForConversion } = await createEditorFixture();
    const audio = createAudio('mp3');
    hideFfmpeg();

    await uploadFile('audio', audio).expect(200);

    expect((await waitForConversion()).conversionErrorCode).toBe('ffmpeg_unavailable');
  });

  it("restarts a killed server's conversion once its lease expires", async () => {
    const { server, draft, getDraft, waitForConversion } = await createEditorFixture();
    const directory = await server.services.draftMediaService.prepareUploadDirectory();
    await writeFile(join(directory, 'pending'), createAudio('mp3'));
    const conversionLeaseExpiresAt = new Date(Date.now() + 3_600_000);
    await updateDraftRow(server.database, draft.id, {
      conversionSourceName: 'pending',
      conversionLeaseExpiresAt,
    });
    expect((await getDraft()).problems).toContainEqual(expect.objectContaining({ code: 'audio_converting' }));

    server.clock.advanceTime(3_600_001);

    expect(await waitForConversion()).toMatchObject({
      audioUrl: expect.any(String),
      conversionErrorCode: null,
    });
  });

  it('keeps the later of two uploads, though the earlier finishes last', async () => {
    const { server, uploadFile, getDraft } = await createEditorFixture();
    await uploadFile('audio', createAudio('flac'));

    const { body } = await uploadFile('audio', createAudio('m4a'));

    await waitForMediaFiles(server, [body.audioUrl.match(/\w+\.m4a/)[0]]);
    expect((await getDraft()).audioUrl).toBe(body.audioUrl);
  });

  it('removes the partial file when the connection drops', async () => {
    const { server, path } = await createEditorFixture();
    const { token } = await server.signIn({ role: 'editor' });
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'multipart/form-data; boundary=x' };
    const upload = request(`${server.url}${path}/audio`, { method: 'POST', headers }).on('error', () => {});
    upload.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.mp3"\r\n\r\n');
    upload.write(randomBytes(100_000));
    await waitForMediaFiles(server, [expect.any(String)]);

    upload.destroy();

    await waitForMediaFiles(server, []);
  });

  it('removes the temporary files of a killed server after a day', async () => {
    const { server, uploadFile } = await createEditorFixture();
    const abandonedPath = join(await server.services.draftMediaService.prepareUploadDirectory(), 'abandoned');
    await writeFile(abandonedPath, 'partial');
    await utimes(abandonedPath, new Date(0), new Date(0));

    await uploadFile('audio', createAudio('m4a'));

    expect(listMediaFiles(server)).not.toContain('abandoned');
  });

  it('leaves the disk clean for an unknown draft', async () => {
    const { server, editor } = await createEditorFixture();

    await editor.post('/editor/songs/unknown/audio').attach('file', createAudio('m4a'), 'a.m4a').expect(404);

    expect(listMediaFiles(server)).toEqual([]);
  });

  it('returns peaks that follow the audio', async () => {
    const { editor, path, uploadFile } = await createEditorFixture();
    await uploadFile('audio', createAudio('m4a'));

    const { peaks, intervalMs } = (await editor.get(`${path}/waveform`).expect(200)).body;

    expect(peaks[4000 / intervalMs]).toBeGreaterThan(80);
    expect(peaks[6000 / intervalMs]).toBe(0);
  });
});

describe('uploading artwork', () => {
  it('stores a square JPEG and its ambient colour', async () => {
    const { server, uploadFile } = await createEditorFixture();

    const { body: draft } = await uploadFile('artwork', await createImage({ background: '#c83828' })).expect(
      200,
    );

    const { body } = await server.client.get(draft.artworkUrl).expect(200);
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 800 });
    expect(draft.ambientColor).toMatch(/^#C[78]3[789]2[789]$/);
  });

  it('keeps the published artwork when the draft gets another', async () => {
    const { server, uploadFile, completeDraft, publishDraft } = await createEditorFixture();
    await completeDraft();
    const { artworkUrl } = await publishDraft();

    await uploadFile('artwork', await createImage({ background: 'blue' })).expect(200);

    await server.client.get(artworkUrl).expect(200);
  });

  it.each([
    [
      'artwork_unsupported',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['artwork_corrupt', async () => truncateFile(await createImage())],
    [
      'artwork_corrupt',
      async () =>
        truncateFile(
          await sharp(await createImage())
            .jpeg()
            .toBuffer(),
        ),
    ],
    ['artwork_too_large', () => createImage({ width: 8000, height: 5001 })],
    ['file_too_large', () => Buffer.alloc(limits.artworkBytes + 1)],
    ['file_too_large', () => Buffer.alloc(limits.artworkBytes * 2)],
  ])('refuses with %s and leaves the disk clean', async (code, createFile) => {
    const { server, uploadFile } = await createEditorFixture();

    const { body } = await uploadFile('artwork', await createFile(), 'cover.jpg');

    expect(body.error.code).toBe(code);
    expect(listMediaFiles(server)).toEqual([]);
  });
});

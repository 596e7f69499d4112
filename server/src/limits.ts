const MEGABYTE = 1024 * 1024;

/** Input limits. `openapi.json` publishes them as `x-limits`, from which the app's forms read them. */
export const limits = {
  jsonBytes: MEGABYTE,
  audioBytes: 100 * MEGABYTE,
  audioDurationMs: 20 * 60 * 1000,
  artworkBytes: 10 * MEGABYTE,
  artworkPixels: 40_000_000,
  lyricFileBytes: MEGABYTE,
  linesPerSong: 500,
  lineLength: 200,
  songTitleLength: 100,
  artistLength: 100,
  searchQueryLength: 100,
  songIdsPerRequest: 100,
  savedWords: 20_000,
  playlists: 200,
  songsPerPlaylist: 1000,
  playlistNameLength: 40,
  emailLength: 254,
  signInCodeLength: 6,
  displayNameLength: 40,
  requestNoteLength: 300,
  rejectReasonLength: 300,
  openRequests: 5,
  tutorQuestionLength: 500,
  tutorQuestionsPerDay: 20,
} as const;

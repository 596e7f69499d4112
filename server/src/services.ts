import type { Dependencies } from './dependencies.js';
import { createAccountService, type AccountService } from './features/account/account-service.js';
import { createAuthService, type AuthService } from './features/auth/auth-service.js';
import { createSessionService, type SessionService } from './features/auth/session-service.js';
import { createWordService, type WordService } from './features/dictionary/word-service.js';
import { createEditorServices, type EditorServices } from './features/editor/editor-services.js';
import { createMediaService, type MediaService } from './features/media/media-service.js';
import { createMediaStore, type MediaStore } from './features/media/media-store.js';
import { createPurchaseService, type PurchaseService } from './features/purchases/purchase-service.js';
import { createGrammarService, type GrammarService } from './features/grammar/grammar-service.js';
import { createPlaylistService, type PlaylistService } from './features/playlists/playlist-service.js';
import { createReportService, type ReportService } from './features/reports/report-service.js';
import {
  createRequestQueueService,
  type RequestQueueService,
} from './features/requests/request-queue-service.js';
import { releaseRequests, resolveRequests } from './features/requests/request-records.js';
import { createRequestService, type RequestService } from './features/requests/request-service.js';
import { createSettingsService, type SettingsService } from './features/settings/settings-service.js';
import { createSongPublisher, type SongPublisher } from './features/songs/song-publisher.js';
import { createTutorService, type TutorService } from './features/tutor/tutor-service.js';
import { createCatalogue, type Catalogue } from './features/songs/catalogue.js';
import { createSongService, type SongService } from './features/songs/song-service.js';
import { createSyncService, type SyncService } from './features/sync/sync-service.js';
import { createLearnedWordLister } from './features/vocab/learned-words.js';
import { createLookupService, type LookupService } from './features/vocab/lookup-service.js';
import { createVocabService, type VocabService } from './features/vocab/vocab-service.js';

export interface Services extends EditorServices {
  catalogue: Catalogue;
  songService: SongService;
  songPublisher: SongPublisher;
  grammarService: GrammarService;
  tutorService: TutorService;
  reportService: ReportService;
  wordService: WordService;
  mediaService: MediaService;
  mediaStore: MediaStore;
  sessionService: SessionService;
  authService: AuthService;
  accountService: AccountService;
  vocabService: VocabService;
  lookupService: LookupService;
  playlistService: PlaylistService;
  settingsService: SettingsService;
  syncService: SyncService;
  purchaseService: PurchaseService;
  requestService: RequestService;
  requestQueueService: RequestQueueService;
}

export function createServices(dependencies: Dependencies): Services {
  const sessionService = createSessionService(dependencies);
  const catalogue = createCatalogue(dependencies);
  const songService = createSongService({
    ...dependencies,
    catalogue,
    listLearnedWordIds: createLearnedWordLister(dependencies.database),
  });
  const songPublisher = createSongPublisher({ ...dependencies, catalogue, onPublish: resolveRequests });
  const grammarService = createGrammarService({ ...dependencies, songService });
  const tutorService = createTutorService({ ...dependencies, songService });
  const mediaStore = createMediaStore(dependencies.config.MEDIA_DIRECTORY);
  const mediaService = createMediaService({ ...dependencies, catalogue, mediaStore });
  const wordService = createWordService({ ...dependencies, catalogue });
  const editorServices = createEditorServices({
    ...dependencies,
    catalogue,
    mediaService,
    mediaStore,
    songPublisher,
    wordService,
  });

  return {
    ...editorServices,
    catalogue,
    songService,
    songPublisher,
    grammarService,
    tutorService,
    reportService: createReportService({ ...dependencies, songService, grammarService, tutorService }),
    wordService,
    mediaService,
    mediaStore,
    sessionService,
    authService: createAuthService(dependencies, sessionService),
    accountService: createAccountService({ ...dependencies, releaseSharedRecords: releaseRequests }),
    vocabService: createVocabService(dependencies),
    lookupService: createLookupService(dependencies),
    playlistService: createPlaylistService(dependencies),
    settingsService: createSettingsService(dependencies),
    syncService: createSyncService(dependencies),
    requestService: createRequestService(dependencies, catalogue),
    requestQueueService: createRequestQueueService(dependencies, editorServices.draftService),
    purchaseService: createPurchaseService(dependencies),
  };
}

import type { Dependencies } from './dependencies.js';
import { type AccountService, createAccountService } from './features/account/account-service.js';
import { type AuthService, createAuthService } from './features/auth/auth-service.js';
import { createSessionService, type SessionService } from './features/auth/session-service.js';
import { createWordService, type WordService } from './features/dictionary/word-service.js';
import { createEditorServices, type EditorServices } from './features/editor/editor-services.js';
import { createGrammarService, type GrammarService } from './features/grammar/grammar-service.js';
import { createMediaService, type MediaService } from './features/media/media-service.js';
import { createMediaStore, type MediaStore } from './features/media/media-store.js';
import { createPlaylistService, type PlaylistService } from './features/playlists/playlist-service.js';
import { createPurchaseService, type PurchaseService } from './features/purchases/purchase-service.js';
import { createReportService, type ReportService } from './features/reports/report-service.js';
import {
  createRequestQueueService,
  type RequestQueueService,
} from './features/requests/request-queue-service.js';
import { releaseRequests, resolveRequests } from './features/requests/request-records.js';
import { createRequestService, type RequestService } from './features/requests/request-service.js';
import { createSettingsService, type SettingsService } from './features/settings/settings-service.js';
import { type Catalogue, createCatalogue } from './features/songs/catalogue.js';
import { createSongPublisher, type SongPublisher } from './features/songs/song-publisher.js';
import { createSongService, type SongService } from './features/songs/song-service.js';
import { createSyncService, type SyncService } from './features/sync/sync-service.js';
import { createTutorService, type TutorService } from './features/tutor/tutor-service.js';
import { createLearnedWordLister } from './features/vocab/learned-words.js';
import { createLookupService, type LookupService } from './features/vocab/lookup-service.js';
import { createVocabService, type VocabService } from './features/vocab/vocab-service.js';

interface AccountServices {
  accountService: AccountService;
  authService: AuthService;
  purchaseService: PurchaseService;
  sessionService: SessionService;
}

interface CatalogueServices {
  catalogue: Catalogue;
  mediaService: MediaService;
  mediaStore: MediaStore;
  songPublisher: SongPublisher;
  songService: SongService;
  wordService: WordService;
}

interface LineServices {
  grammarService: GrammarService;
  reportService: ReportService;
  tutorService: TutorService;
}

interface SyncedRecordServices {
  lookupService: LookupService;
  playlistService: PlaylistService;
  settingsService: SettingsService;
  syncService: SyncService;
  vocabService: VocabService;
}

export interface Services
  extends AccountServices, CatalogueServices, EditorServices, LineServices, SyncedRecordServices {
  requestQueueService: RequestQueueService;
  requestService: RequestService;
}

function createAccountServices(dependencies: Dependencies): AccountServices {
  const sessionService = createSessionService(dependencies);
  return {
    accountService: createAccountService({ ...dependencies, releaseSharedRecords: releaseRequests }),
    authService: createAuthService({ ...dependencies, sessionService }),
    purchaseService: createPurchaseService(dependencies),
    sessionService,
  };
}

function createCatalogueServices(dependencies: Dependencies): CatalogueServices {
  const catalogue = createCatalogue(dependencies);
  const mediaStore = createMediaStore(dependencies.config.MEDIA_DIRECTORY);
  const listLearnedWordIds = createLearnedWordLister(dependencies.database);
  return {
    catalogue,
    mediaService: createMediaService({ ...dependencies, catalogue, mediaStore }),
    mediaStore,
    songPublisher: createSongPublisher({ ...dependencies, catalogue, onPublish: resolveRequests }),
    songService: createSongService({ ...dependencies, catalogue, listLearnedWordIds }),
    wordService: createWordService({ ...dependencies, catalogue }),
  };
}

function createLineServices(options: Dependencies & Pick<CatalogueServices, 'songService'>): LineServices {
  const grammarService = createGrammarService(options);
  const tutorService = createTutorService(options);
  return {
    grammarService,
    reportService: createReportService({ ...options, grammarService, tutorService }),
    tutorService,
  };
}

function createSyncedRecordServices(dependencies: Dependencies): SyncedRecordServices {
  return {
    lookupService: createLookupService(dependencies),
    playlistService: createPlaylistService(dependencies),
    settingsService: createSettingsService(dependencies),
    syncService: createSyncService(dependencies),
    vocabService: createVocabService(dependencies),
  };
}

/** Each factory picks what it needs from its options. None performs I/O. */
export function createServices(dependencies: Dependencies): Services {
  const catalogueServices = createCatalogueServices(dependencies);
  const options = { ...dependencies, ...catalogueServices };
  const editorServices = createEditorServices(options);
  return {
    ...createAccountServices(dependencies),
    ...catalogueServices,
    ...editorServices,
    ...createLineServices(options),
    ...createSyncedRecordServices(dependencies),
    requestQueueService: createRequestQueueService({ ...options, draftService: editorServices.draftService }),
    requestService: createRequestService(options),
  };
}

import type { Dependencies } from '../../dependencies.js';
import type { WordService } from '../dictionary/word-service.js';
import type { MediaService } from '../media/media-service.js';
import type { MediaStore } from '../media/media-store.js';
import type { Catalogue } from '../songs/catalogue.js';
import type { SongPublisher } from '../songs/song-publisher.js';
import { type AiDraftService, createAiDraftService } from './ai-draft-service.js';
import { createDraftMediaService, type DraftMediaService } from './draft-media-service.js';
import { createDraftPublisher, type DraftPublisher } from './draft-publisher.js';
import { createDraftService, type DraftService } from './draft-service.js';
import { createWordEditService, type WordEditService } from './word-edit-service.js';

export interface EditorServices {
  aiDraftService: AiDraftService;
  draftService: DraftService;
  draftMediaService: DraftMediaService;
  draftPublisher: DraftPublisher;
  wordEditService: WordEditService;
}

interface EditorOptions extends Dependencies {
  catalogue: Catalogue;
  mediaService: MediaService;
  mediaStore: MediaStore;
  songPublisher: SongPublisher;
  wordService: WordService;
}

export function createEditorServices(options: EditorOptions): EditorServices {
  const draftService = createDraftService(options);
  const wordEditService = createWordEditService(options);
  return {
    aiDraftService: createAiDraftService({ ...options, draftService, wordEditService }),
    draftService,
    draftMediaService: createDraftMediaService(options),
    draftPublisher: createDraftPublisher(options),
    wordEditService,
  };
}
